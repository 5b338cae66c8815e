import {useState} from 'react';

import {useAdapters} from '../context/AdaptersContext';
import type {UndoPoint} from '../domain/backup';
import {
  applyStagedBackup,
  type RestoreMode,
  type RestoreResult,
} from '../services/backup/applyStagedBackup';
import type {StagedBackup, StagedUndo} from '../services/backup/stageBackup';
import {discardStagedBackup} from '../services/backup/temporaryData';
import {useInvalidateAll} from './databaseHooks';
import {useExclusiveAction} from './useExclusiveAction';
import {useLedgerStorage} from './useLedgerStorage';

type RestoreSource = 'pickedFile' | 'undoFile';

export type RestoreState =
  | {status: 'idle'}
  | {status: 'picking'}
  | {status: 'validating'; source: RestoreSource; fraction: number}
  | {status: 'previewing'; backup: StagedBackup; fileName: string | null}
  | {status: 'confirmingUndo'; backup: StagedUndo; undoPoint: UndoPoint}
  | {status: 'restoring'; fraction: number}
  | {status: 'restored'; mode: RestoreMode; result: RestoreResult}
  | {status: 'failed'; source: RestoreSource; error: unknown};

export interface RestoreController {
  state: RestoreState;
  pickBackup: () => void;
  prepareUndo: (undoPoint: UndoPoint) => void;
  applyBackup: (backup: StagedBackup, mode: RestoreMode) => void;
  /** Returns to `idle` and discards any staged backup. */
  closeRestore: () => void;
}

const loadStaging = () => import('../services/backup/stageBackup');

/** The steps of a restore. A call is ignored while another step is running. */
export function useRestore(): RestoreController {
  const {dialogs} = useAdapters();
  const storage = useLedgerStorage();
  const invalidateAll = useInvalidateAll();
  const {runAction, isRunning} = useExclusiveAction();
  const [state, setState] = useState<RestoreState>({status: 'idle'});

  function runStep(
    source: RestoreSource,
    getNextState: () => Promise<RestoreState>,
  ) {
    return runAction(async () => {
      try {
        setState(await getNextState());
      } catch (error) {
        setState({status: 'failed', source, error});
      }
    });
  }

  /** Enters `validating`, and returns the listener for its progress. */
  function startValidation(source: RestoreSource) {
    const setFraction = (fraction: number) =>
      setState({status: 'validating', source, fraction});
    setFraction(0);
    return setFraction;
  }

  function pickBackup() {
    return runStep('pickedFile', async () => {
      setState({status: 'picking'});
      const pickResult = await dialogs.pickFile();
      if (pickResult.status === 'cancelled') {
        return {status: 'idle'};
      }
      const {file} = pickResult;
      const onProgress = startValidation('pickedFile');
      const {stagePickedFile} = await loadStaging();
      const backup = await stagePickedFile(storage, dialogs, file, onProgress);
      return {status: 'previewing', backup, fileName: file.name};
    });
  }

  function prepareUndo(undoPoint: UndoPoint) {
    return runStep('undoFile', async () => {
      const onProgress = startValidation('undoFile');
      const {stageUndo} = await loadStaging();
      const backup = await stageUndo(storage, undoPoint, onProgress);
      return {status: 'confirmingUndo', backup, undoPoint};
    });
  }

  function applyBackup(backup: StagedBackup, mode: RestoreMode) {
    return runStep(mode === 'UNDO' ? 'undoFile' : 'pickedFile', async () => {
      setState({status: 'restoring', fraction: 0});
      const result = await applyStagedBackup(storage, backup, mode, fraction =>
        setState({status: 'restoring', fraction}),
      );
      await invalidateAll();
      return {status: 'restored', mode, result};
    });
  }

  function closeRestore() {
    if (isRunning()) {
      return;
    }
    if ('backup' in state) {
      void discardStagedBackup(storage);
    }
    setState({status: 'idle'});
  }

  return {state, pickBackup, prepareUndo, applyBackup, closeRestore};
}
