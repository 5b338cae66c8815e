import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';

/** The error state of one part of the Ledger's overview. */
export function RetryCard({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}) {
  return (
    <ListCard>
      <MenuRow
        icon={{icon: 'refresh', tone: 'error'}}
        title={title}
        subtitle="Tap to retry"
        onPress={onRetry}
      />
    </ListCard>
  );
}
