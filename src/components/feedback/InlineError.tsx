import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';

export function InlineError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
