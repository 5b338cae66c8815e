import {memo} from 'react';

import {ChoiceChips} from '../../../components/inputs/ChoiceChips';
import {
  TX_TYPE_SHORT_LABELS,
  TX_TYPES,
  type TxType,
} from '../../../domain/transaction';
import {
  changeDraftType,
  listSelectableWallets,
} from '../../../domain/transactionDraft';
import type {TransactionFormState} from './useTransactionForm';

const TYPE_OPTIONS = TX_TYPES.map(value => ({
  value,
  label: TX_TYPE_SHORT_LABELS[value],
}));

interface WalletAndTypeChipsProps extends Pick<
  TransactionFormState,
  'context' | 'actions'
> {
  walletId: string;
  txType: TxType;
}

export const WalletAndTypeChips = memo(
  ({walletId, txType, context, actions}: WalletAndTypeChipsProps) => (
    <>
      <ChoiceChips
        label="Wallet"
        options={listSelectableWallets(context).map(({id, name}) => ({
          value: id,
          label: name,
        }))}
        selectedValue={walletId}
        onSelect={value => actions.changeDraft({walletId: value})}
      />
      <ChoiceChips
        label="Type"
        options={TYPE_OPTIONS}
        selectedValue={txType}
        onSelect={value =>
          actions.updateDraft(draft => changeDraftType(draft, value))
        }
        stretch
      />
    </>
  ),
);
