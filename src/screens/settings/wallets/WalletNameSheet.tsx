import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';

import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {AppButton} from '../../../components/inputs/AppButton';
import {ButtonRow} from '../../../components/inputs/ButtonRow';
import {TextField} from '../../../components/inputs/TextField';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {useSettings} from '../../../context/SettingsContext';
import {parseWalletName, type Wallet} from '../../../domain/wallet';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useSaveWalletName} from '../../../hooks/useWallets';

interface WalletNameSheetProps {
  /** Omit it to add a wallet. */
  wallet?: Wallet;
  onClose: () => void;
}

export function WalletNameSheet({wallet, onClose}: WalletNameSheetProps) {
  const {wallets} = useSettings();
  const saveMutation = useSaveWalletName(wallet?.id);
  const {runAction, error: saveError, isBusy} = useExclusiveAction();
  const [text, setText] = useState(wallet?.name ?? '');
  const [nameError, setNameError] = useState<string>();
  const inputRef = useRef<TextInput>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setNameError(undefined);
  }

  function saveName() {
    const result = parseWalletName(
      text,
      wallets.filter(({id}) => id !== wallet?.id),
    );
    if (!result.isValid) {
      setNameError(result.message);
      return;
    }
    runAction(async () => {
      await saveMutation.mutateAsync(result.value);
      onClose();
    });
  }

  return (
    <BottomSheet
      title={wallet ? 'Rename wallet' : 'New wallet'}
      onClose={onClose}
      onShow={() => inputRef.current?.focus()}
      footer={
        <ButtonRow>
          <AppButton variant="outline" label="Cancel" onPress={onClose} />
          <AppButton label="Save" isBusy={isBusy} onPress={saveName} />
        </ButtonRow>
      }>
      <TextField
        ref={inputRef}
        label="Wallet name"
        value={text}
        error={nameError}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={changeText}
        onSubmitEditing={saveName}
      />
      <SaveErrorNotice error={saveError} />
    </BottomSheet>
  );
}
