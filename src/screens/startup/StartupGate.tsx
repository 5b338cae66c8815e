import type {PropsWithChildren} from 'react';

import {AppearanceProvider} from '../../context/AppearanceProvider';
import {DatabaseContext} from '../../context/DatabaseContext';
import {SettingsContext} from '../../context/SettingsContext';
import {describeError} from '../../domain/errorText';
import {type StartupFailure, useStartup} from '../../hooks/useStartup';
import {FailureScreen} from './FailureScreen';

function StartupFailureScreen({
  isNewerSchema,
  error,
  retryStartup,
}: StartupFailure) {
  return isNewerSchema ? (
    <FailureScreen
      title="Update Talakita"
      message="Your records were saved by a newer version. Update the app to open them. Do not uninstall it: that erases your records."
    />
  ) : (
    <FailureScreen
      title="Could not open your records"
      message={`Nothing was deleted. Do not uninstall the app: that erases your records.\n\n${describeError(error)}`}
      onRetry={retryStartup}
    />
  );
}

/** Renders `children` once the database is open and the settings are loaded. */
export function StartupGate({children}: PropsWithChildren) {
  const startup = useStartup();
  switch (startup.status) {
    case 'loading':
      // The native launch background stays visible, so no wrong theme flashes.
      return null;
    case 'failed':
      return <StartupFailureScreen {...startup} />;
    case 'ready':
      return (
        <DatabaseContext value={startup.database}>
          <SettingsContext value={startup.settings}>
            <AppearanceProvider
              appearance={startup.settings.appMeta.appearance}>
              {children}
            </AppearanceProvider>
          </SettingsContext>
        </DatabaseContext>
      );
  }
}
