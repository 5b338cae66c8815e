import {useState} from 'react';
import {Keyboard} from 'react-native';

import {
  type FormErrors,
  type FormResult,
  getFirstErrorName,
} from '../../domain/parseResult';
import type {ScrollRequest} from '../layout/ScrollAnchor';

export interface FormErrorState {
  errors: FormErrors;
  scrollRequest: ScrollRequest | null;
}

/** Withholds the errors of `result` until the user has tried to submit. */
export function useFormErrors<T>(result: FormResult<T>) {
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(
    null,
  );
  const errors: FormErrors = scrollRequest ? result.errors : {};

  /** Returns the value, or scrolls to the first error and returns null. */
  function submitForm(): T | null {
    Keyboard.dismiss();
    if (result.value === null) {
      setScrollRequest({anchorName: getFirstErrorName(result.errors)});
    }
    return result.value;
  }

  return {
    errors,
    scrollRequest,
    submitForm,
    hideErrors: () => setScrollRequest(null),
  };
}
