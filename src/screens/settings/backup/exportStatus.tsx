import {Notice} from '../../../components/feedback/Notice';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {describeError} from '../../../domain/errorText';
import type {FileExport} from '../../../hooks/useFileExport';

/** Not a component, because `Screen` omits its footer only for null. */
export function renderExportStatus(
  {progress, error}: FileExport,
  fileNoun: string,
) {
  if (progress) {
    return (
      <ProgressBar
        label={`Preparing the ${fileNoun}`}
        fraction={progress.fraction}
      />
    );
  }
  return error === null ? null : (
    <Notice
      tone="error"
      message={`The ${fileNoun} was not exported. ${describeError(error)}`}
    />
  );
}
