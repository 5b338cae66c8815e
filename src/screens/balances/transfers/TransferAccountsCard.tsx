import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ChoiceChips} from '../../../components/inputs/ChoiceChips';
import {Card} from '../../../components/layout/Card';
import {useSettings} from '../../../context/SettingsContext';
import {getAccountName} from '../../../domain/account';
import {TRANSFER_KINDS} from '../../../domain/transfer';
import {listDestinationIds, listSourceIds} from '../../../domain/transferDraft';
import {TRANSFER_KIND_DISPLAYS} from './transferKinds';
import type {TransferForm} from './useTransferForm';

const KIND_OPTIONS = TRANSFER_KINDS.map(value => ({
  value,
  label: TRANSFER_KIND_DISPLAYS[value].label,
}));

export function TransferAccountsCard({form}: {form: TransferForm}) {
  const {draft, walletIds, changeDraft} = form;
  const {wallets} = useSettings();

  function renderAccountChips(
    label: string,
    property: 'fromAccountId' | 'toAccountId',
    accountIds: string[],
  ) {
    return accountIds.length === 0 ? null : (
      <View>
        <AppText aria-hidden variant="caption" color="secondaryText">
          {label}
        </AppText>
        <ChoiceChips
          label={label}
          options={accountIds.map(value => ({
            value,
            label: getAccountName(value, wallets),
            accessibleName: `${label} ${getAccountName(value, wallets)}`,
          }))}
          selectedValue={draft[property]}
          onSelect={accountId => changeDraft({[property]: accountId})}
          wraps
        />
      </View>
    );
  }

  return (
    <>
      <ChoiceChips
        label="Kind of move"
        options={KIND_OPTIONS}
        selectedValue={draft.kind}
        onSelect={kind => changeDraft({kind})}
        outlined
        wraps
      />
      <Card>
        {renderAccountChips(
          'From',
          'fromAccountId',
          listSourceIds(draft, walletIds),
        )}
        {renderAccountChips(
          'To',
          'toAccountId',
          listDestinationIds(draft.kind, walletIds),
        )}
      </Card>
    </>
  );
}
