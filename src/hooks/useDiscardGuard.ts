import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export interface DiscardGuard {
  isPrompting: boolean;
  dismissPrompt: () => void;
  /** Goes back without a prompt: after a save or a confirmed discard. */
  closeScreen: () => void;
}

/** Intercepts every way back while `isDirty`. Render `DiscardSheet` with it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [state, setState] = useState<'editing' | 'prompting' | 'closing'>(
    'editing',
  );

  usePreventRemove(isDirty && state !== 'closing', () => {
    Keyboard.dismiss();
    setState('prompting');
  });

  // An effect, so that removal is allowed before the navigation occurs.
  useEffect(() => {
    if (state === 'closing') {
      navigation.goBack();
    }
  }, [state, navigation]);

  return {
    isPrompting: state === 'prompting',
    dismissPrompt: () => setState('editing'),
    closeScreen: () => setState('closing'),
  };
}
