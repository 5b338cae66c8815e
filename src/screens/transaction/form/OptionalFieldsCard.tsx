import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {LabeledSwitch} from '../../../components/inputs/LabeledSwitch';
import {ListCard} from '../../../components/layout/ListCard';
import {getPendingLabel} from '../../../domain/transaction';
import {SPACING} from '../../../theme/metrics';
import {CustomerField} from './CustomerField';
import {type FieldProps, FieldRow} from './FieldRow';
import {ReferenceField} from './ReferenceField';
import type {FieldsState} from './useFieldsState';

function OptionalFieldRow(props: FieldProps) {
  const {field} = props.setting;
  switch (field) {
    case 'REFERENCE':
      return <ReferenceField {...props} />;
    case 'PROVIDER_CHARGE':
      return <FieldRow {...props} inputProps={{inputMode: 'decimal'}} />;
    case 'NOTES':
      return <FieldRow {...props} inputProps={{multiline: true}} />;
    default:
      return <CustomerField {...props} field={field} />;
  }
}

export const OptionalFieldsCard = memo(({form}: {form: FieldsState}) => {
  const {txType, isCashPending} = form.draft;
  return (
    <ListCard>
      {form.context.settings.fieldSettings
        .filter(setting => setting.visible)
        .map(setting => (
          <OptionalFieldRow key={setting.field} form={form} setting={setting} />
        ))}
      <View style={styles.pendingRow}>
        <Icon name="hourglass-top" />
        <View style={styles.pendingText}>
          <AppText>{getPendingLabel(txType)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {txType === 'CASH_OUT'
              ? 'Customer gets the cash later'
              : 'Utang: customer pays later'}
          </AppText>
        </View>
        <LabeledSwitch
          label={getPendingLabel(txType)}
          value={isCashPending}
          onChange={value => form.actions.changeDraft({isCashPending: value})}
        />
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  pendingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pendingText: {flex: 1},
});
