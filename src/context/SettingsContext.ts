import {createContext} from 'react';

import type {Settings} from '../domain/settings';
import {useRequiredContext} from './useRequiredContext';

export const SettingsContext = createContext<Settings | null>(null);

/** Loaded before the first screen renders, so there is no loading state. */
export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
