import type {BareInputProps} from '../../../components/inputs/BareInput';
import {Chip} from '../../../components/inputs/Chip';
import {ChipRow} from '../../../components/inputs/ChipRow';
import {
  applyCustomer,
  buildCustomerQuery,
  type Customer,
} from '../../../domain/customerSuggestions';
import {formatPhoneNumber} from '../../../domain/identifiers';
import type {CustomerFieldName} from '../../../domain/transactionDraft';
import {useRecentCustomers} from '../../../hooks/useSuggestions';
import {type FieldProps, FieldRow} from './FieldRow';
import {maskPhoneText} from './phoneMask';

interface CustomerFieldProps extends FieldProps {
  field: CustomerFieldName;
}

/** A name or phone number field that suggests recent customers while active. */
export function CustomerField({form, setting, field}: CustomerFieldProps) {
  const inputProps: BareInputProps =
    field === 'CUSTOMER_NAME'
      ? {autoCapitalize: 'words'}
      : {
          inputMode: 'tel',
          onChangeText: text =>
            form.actions.changeFieldText(field, maskPhoneText(text)),
        };
  return (
    <FieldRow form={form} setting={setting} inputProps={inputProps}>
      {form.activeInput === field && (
        <CustomerSuggestions form={form} field={field} />
      )}
    </FieldRow>
  );
}

function formatCustomer({name, phoneNumber}: Customer): string {
  return [name, phoneNumber && formatPhoneNumber(phoneNumber)]
    .filter(Boolean)
    .join(' · ');
}

function CustomerSuggestions({
  form,
  field,
}: Omit<CustomerFieldProps, 'setting'>) {
  const query = buildCustomerQuery(
    form.draft,
    field,
    form.context.settings.fieldSettings,
  );
  const {data: customers} = useRecentCustomers(query);

  function selectCustomer(customer: Customer) {
    form.actions.updateDraft(current =>
      applyCustomer(current, customer, query.numberField),
    );
    form.actions.activateAmount();
  }

  return (
    <ChipRow>
      {customers?.map(customer => (
        <Chip
          key={formatCustomer(customer)}
          label={formatCustomer(customer)}
          onPress={() => selectCustomer(customer)}
        />
      ))}
    </ChipRow>
  );
}
