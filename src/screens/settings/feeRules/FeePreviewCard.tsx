import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/layout/Card';
import {calculateFee, type FeeFormula} from '../../../domain/feeRule';
import {formatCentavos, removeZeroFraction} from '../../../domain/money';
import {RADIUS, SPACING} from '../../../theme/metrics';

const PREVIEW_AMOUNTS_CENTAVOS = [30_000, 100_000, 200_000, 500_000];

/** `formula` is null while the form is invalid. */
export function FeePreviewCard({formula}: {formula: FeeFormula | null}) {
  const styles = useStyles();

  function renderPreview(amountCentavos: number) {
    const amount = removeZeroFraction(formatCentavos(amountCentavos));
    const fee = formula
      ? formatCentavos(calculateFee(formula, amountCentavos))
      : '–';
    return (
      <View
        key={amountCentavos}
        accessible
        role="group"
        aria-label={`Fee for ${amount}, ${fee}`}
        style={styles.preview}>
        <AppText variant="caption" color="secondaryText">
          {amount}
        </AppText>
        <AppText variant="label" color="accent">
          {fee}
        </AppText>
      </View>
    );
  }

  return (
    <Card title="Preview">
      <View style={styles.row}>
        {PREVIEW_AMOUNTS_CENTAVOS.map(renderPreview)}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  preview: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentTint,
  },
}));
