import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {AppButton} from '../../components/inputs/AppButton';
import {ButtonRow} from '../../components/inputs/ButtonRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {TransactionRow} from '../../components/transactions/TransactionRow';
import {useToday} from '../../context/TodayProvider';
import {formatDayLabel} from '../../domain/dateText';
import {formatOptionalFields} from '../../domain/transactionText';
import {RADIUS, SPACING} from '../../theme/metrics';
import type {DuplicatePrompt} from './useCheckedSave';

interface DuplicateSheetProps extends DuplicatePrompt {
  confirmLabel: string;
}

export function DuplicateSheet({
  duplicate,
  confirmLabel,
  confirmSave,
  cancelSave,
}: DuplicateSheetProps) {
  const styles = useStyles();
  const today = useToday();
  const reference = formatOptionalFields(duplicate).REFERENCE;
  return (
    <BottomSheet
      title="Possible duplicate"
      icon={{icon: 'warning', tone: 'warning'}}
      onClose={cancelSave}
      footer={
        <ButtonRow>
          <AppButton
            variant="outline"
            label={confirmLabel}
            onPress={confirmSave}
          />
          <AppButton label="Go back" onPress={cancelSave} />
        </ButtonRow>
      }>
      <AppText color="secondaryText">
        {`Reference ${reference} is already in your ledger. Check your wallet app before you hand over cash.`}
      </AppText>
      <View style={styles.duplicate}>
        <AppText variant="label" color="secondaryText" style={styles.day}>
          {formatDayLabel(duplicate.occurredAt, today)}
        </AppText>
        <TransactionRow transaction={duplicate} />
      </View>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({colors}) => ({
  duplicate: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  day: {paddingHorizontal: SPACING.md, paddingTop: SPACING.sm},
}));
