import {useEffect} from 'react';

import {useAdapters} from '../context/AdaptersContext';
import {useSettings} from '../context/SettingsContext';
import {FORCED_COLOR_SCHEMES} from '../domain/settings';

/** Applies the stored appearance to system controls such as the time dialog. */
export function useColorSchemeOverride(): void {
  const {overrideColorScheme} = useAdapters();
  const {appearance} = useSettings().appMeta;
  useEffect(() => {
    overrideColorScheme(FORCED_COLOR_SCHEMES[appearance]);
  }, [overrideColorScheme, appearance]);
}
