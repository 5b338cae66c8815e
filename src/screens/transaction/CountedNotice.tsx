import {Notice} from '../../components/feedback/Notice';
import type {DatedAmounts} from '../../domain/balance';
import {useCountedNote} from '../../hooks/useBalances';

interface CountedNoticeProps {
  transaction: DatedAmounts;
  /** The unsaved version in the form. */
  edited?: DatedAmounts;
}

/** Renders nothing unless a count already includes `transaction`. */
export function CountedNotice({transaction, edited}: CountedNoticeProps) {
  const getCountedNote = useCountedNote();
  const note = getCountedNote(transaction, edited);
  return note === null ? null : <Notice tone="accent" message={note} />;
}
