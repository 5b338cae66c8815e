import {Notice} from '../../components/feedback/Notice';
import type {Transaction} from '../../domain/transaction';
import {useCountedNote} from '../../hooks/useBalances';

/** Renders nothing unless a count already includes `transaction`. */
export function CountedNotice({transaction}: {transaction: Transaction}) {
  const getCountedNote = useCountedNote();
  const note = getCountedNote(transaction);
  return note === null ? null : <Notice tone="accent" message={note} />;
}
