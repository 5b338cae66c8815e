import {Badge} from '../../../components/Badge';
import {describeDifference} from '../../../domain/balanceText';

/** `differenceCentavos` is the counted balance minus the expected one. */
export function DifferenceBadge({
  differenceCentavos,
}: {
  differenceCentavos: number;
}) {
  const mismatchTone = differenceCentavos < 0 ? 'error' : 'warning';
  return (
    <Badge
      label={describeDifference(differenceCentavos)}
      tone={differenceCentavos === 0 ? 'success' : mismatchTone}
    />
  );
}
