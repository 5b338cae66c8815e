import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useRequiredContext} from './useRequiredContext';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

/** Replaces the current message. Null dismisses it. */
type ShowSnackbar = Dispatch<SetStateAction<SnackbarMessage | null>>;

// Two contexts, so that showing a message re-renders only the snackbar.
const MessageContext = createContext<SnackbarMessage | null>(null);
const ShowContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({children}: PropsWithChildren) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(
      () => setMessage(null),
      message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowContext, 'SnackbarProvider');
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return useContext(MessageContext);
}
