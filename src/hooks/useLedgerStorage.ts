import {useMemo} from 'react';

import {useAdapters} from '../context/AdaptersContext';
import {useDatabase} from '../context/DatabaseContext';
import type {LedgerStorage} from '../services/LedgerStorage';

export function useLedgerStorage(): LedgerStorage {
  const database = useDatabase();
  const {fileSystem} = useAdapters();
  return useMemo(() => ({database, fileSystem}), [database, fileSystem]);
}
