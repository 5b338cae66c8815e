import type {StyleProp, TextStyle} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';

interface InlineErrorProps {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

export function InlineError({message, style}: InlineErrorProps) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="error" style={style}>
      {message}
    </AppText>
  );
}
