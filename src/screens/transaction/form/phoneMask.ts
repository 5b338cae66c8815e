import {formatWithMask} from 'react-native-mask-input';

import {removePhoneSeparators} from '../../../domain/identifiers';

// Not only digits, so that validation sees every mistake.
const ANY_CHARACTER = /./;

// "0917 123 4567" and "+63 917 123 4567".
const LOCAL_GROUP_STARTS = [4, 7];
const INTERNATIONAL_GROUP_STARTS = [3, 6, 9];

/**
 * Has no literal digits, which would turn a pasted "+63 917…" into a valid but
 * different number, and one position per character, so it never truncates.
 */
function buildMask(text = '') {
  const groupStarts = text.includes('+')
    ? INTERNATIONAL_GROUP_STARTS
    : LOCAL_GROUP_STARTS;
  return text
    .split('')
    .flatMap((_, index) =>
      groupStarts.includes(index) ? [' ', ANY_CHARACTER] : [ANY_CHARACTER],
    );
}

export function maskPhoneText(text: string): string {
  return formatWithMask({text: removePhoneSeparators(text), mask: buildMask})
    .masked;
}
