import {formatCentavos} from '../domain/money';
import type {ColorName} from '../theme/colors';
import {TEXT_STYLES} from '../theme/typography';
import {AppText} from './AppText';

// Up to this many characters fit a 320 dp window at the full font size.
const FULL_SIZE_LENGTH = 11;
const FRACTION_SCALE = 0.6;

interface LargeAmountProps {
  centavos: number;
  color?: ColorName;
}

/** The dominant figure of a screen, with smaller centavos. */
export function LargeAmount({centavos, color}: LargeAmountProps) {
  const text = formatCentavos(centavos);
  const fontSize =
    TEXT_STYLES.display.fontSize * Math.min(1, FULL_SIZE_LENGTH / text.length);
  return (
    <AppText variant="display" color={color} fixedSize style={{fontSize}}>
      {text.slice(0, -3)}
      <AppText
        variant="display"
        color={color}
        fixedSize
        style={{fontSize: fontSize * FRACTION_SCALE}}>
        {text.slice(-3)}
      </AppText>
    </AppText>
  );
}
