import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export interface DiscardGuard {
  isPrompting: boolean;
  dismissPrompt: () => void;
  /** Leaves without a prompt. `action` defaults to going back. */
  closeScreen: (action?: NavigationAction) => void;
}

/**
 * Intercepts every way back while the JSON of `values` differs from that of
 * `savedValues`. Render `DiscardSheet` with the result.
 */
export function useDiscardGuard<T>(values: T, savedValues: T): DiscardGuard {
  const navigation = useNavigation();
  const [isPrompting, setIsPrompting] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isDirty = JSON.stringify(values) !== JSON.stringify(savedValues);

  usePreventRemove(isDirty && !exitAction, () => {
    Keyboard.dismiss();
    setIsPrompting(true);
  });

  // An effect, so that removal is allowed before the action is dispatched.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return {
    isPrompting: isPrompting && !exitAction,
    dismissPrompt: () => setIsPrompting(false),
    closeScreen: (action = CommonActions.goBack()) =>
      setExitAction(current => current ?? action),
  };
}
