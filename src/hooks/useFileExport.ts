import {useState} from 'react';

import {useAdapters} from '../context/AdaptersContext';
import {
  deliverExportFile,
  type DeliveryResult,
  type ExportDestination,
  type ExportFile,
} from '../services/exportFiles';
import type {LedgerStorage} from '../services/LedgerStorage';
import type {ProgressListener} from '../services/progress';
import {useExclusiveAction} from './useExclusiveAction';
import {useLedgerStorage} from './useLedgerStorage';

interface ExportProgress {
  destination: ExportDestination;
  fraction: number;
}

export interface FileExport {
  /** Null unless the file is being written or its dialog is open. */
  progress: ExportProgress | null;
  /** Null unless the last export failed. */
  error: unknown;
  startExport: (destination: ExportDestination) => void;
}

/** Writes a file, then opens the save dialog or the share sheet for it. */
export function useFileExport(
  writeFile: (
    storage: LedgerStorage,
    onProgress: ProgressListener,
  ) => Promise<ExportFile>,
  onDelivery: (result: DeliveryResult, file: ExportFile) => void,
): FileExport {
  const adapters = useAdapters();
  const storage = useLedgerStorage();
  const {runAction, error} = useExclusiveAction();
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  function startExport(destination: ExportDestination) {
    return runAction(async () => {
      setProgress({destination, fraction: 0});
      try {
        const file = await writeFile(storage, fraction =>
          setProgress({destination, fraction}),
        );
        onDelivery(await deliverExportFile(adapters, file, destination), file);
      } finally {
        setProgress(null);
      }
    });
  }

  return {progress, error, startExport};
}
