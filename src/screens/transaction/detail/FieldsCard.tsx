import {IconButton} from '../../../components/inputs/IconButton';
import {ListCard} from '../../../components/layout/ListCard';
import {ValueRow} from '../../../components/layout/ValueRow';
import {useSettings} from '../../../context/SettingsContext';
import {
  FIELD_LABELS,
  FIELD_SHORT_LABELS,
  type OptionalField,
} from '../../../domain/fieldSetting';
import type {Transaction} from '../../../domain/transaction';
import {formatOptionalFields} from '../../../domain/transactionText';
import {useTextActions} from '../../../hooks/useTextActions';

/** Lists each optional field that is visible or has a stored value. */
export function FieldsCard({transaction}: {transaction: Transaction}) {
  const {fieldSettings} = useSettings();
  const {copyText} = useTextActions();
  const displayTexts = formatOptionalFields(transaction);
  // Copied without spaces, as the wallet apps' inputs expect.
  const copyTexts: Partial<Record<OptionalField, string | null>> = {
    REFERENCE: transaction.referenceNo,
    SENDER: transaction.senderNo,
    RECIPIENT: transaction.recipientNo,
  };
  const listedSettings = fieldSettings.filter(
    ({field, visible}) => visible || displayTexts[field] !== null,
  );
  if (listedSettings.length === 0) {
    return null;
  }

  function renderCopyButton(field: OptionalField) {
    const text = copyTexts[field];
    const label = FIELD_LABELS[field];
    return text ? (
      <IconButton
        icon="content-copy"
        label={`Copy ${label.toLowerCase()}`}
        color="accent"
        size={18}
        onPress={() => copyText(label, text)}
      />
    ) : null;
  }

  return (
    <ListCard>
      {listedSettings.map(({field}) => (
        <ValueRow
          key={field}
          label={FIELD_SHORT_LABELS[field]}
          value={displayTexts[field] ?? 'None'}
          valueColor={displayTexts[field] === null ? 'secondaryText' : 'text'}
          action={renderCopyButton(field)}
        />
      ))}
    </ListCard>
  );
}
