import {createContext} from 'react';

import type {Database} from '../database/connection';
import {useRequiredContext} from './useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
