import {formatWithMask} from 'react-native-mask-input';

// Any character except a separator, so that validation sees every mistake.
const SIGNIFICANT_CHARACTER = /[^\s()-]/;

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
      groupStarts.includes(index)
        ? [' ', SIGNIFICANT_CHARACTER]
        : [SIGNIFICANT_CHARACTER],
    );
}

export function maskPhoneText(text: string): string {
  return formatWithMask({text, mask: buildMask}).masked;
}
