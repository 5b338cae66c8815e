import {describeError} from '../../domain/errorText';
import {useRetryFailedQueries} from '../../hooks/databaseHooks';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppButton} from '../inputs/AppButton';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';

const ERROR_TITLE = 'Could not read your records';

interface QueryFallbackProps {
  query: {error: Error | null};
}

/** The loading or error state of a query whose `isSuccess` is false. */
export function QueryFallback({query}: QueryFallbackProps) {
  const retryFailedQueries = useRetryFailedQueries();
  useAnnouncement(query.error ? ERROR_TITLE : undefined);
  if (!query.error) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={ERROR_TITLE}
      message={describeError(query.error)}>
      <AppButton label="Retry" icon="refresh" onPress={retryFailedQueries} />
    </EmptyState>
  );
}
