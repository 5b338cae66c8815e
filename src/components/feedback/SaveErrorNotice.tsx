import {describeError} from '../../domain/errorText';
import {Notice} from './Notice';

/** Renders nothing while `error` is null. */
export function SaveErrorNotice({error}: {error: unknown}) {
  return error === null ? null : (
    <Notice tone="error" message={`Not saved. ${describeError(error)}`} />
  );
}
