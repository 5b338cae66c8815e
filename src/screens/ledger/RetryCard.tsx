import {ListCard} from '../../components/layout/ListCard';
import {MenuRow} from '../../components/layout/MenuRow';
import {useRetryFailedQueries} from '../../hooks/databaseHooks';

/** The error state of one part of the Ledger's overview. */
export function RetryCard({title}: {title: string}) {
  const retryFailedQueries = useRetryFailedQueries();
  return (
    <ListCard>
      <MenuRow
        icon={{icon: 'refresh', tone: 'error'}}
        title={title}
        subtitle="Tap to retry"
        onPress={retryFailedQueries}
      />
    </ListCard>
  );
}
