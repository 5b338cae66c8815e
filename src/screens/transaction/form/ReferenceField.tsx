import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../../components/feedback/Notice';
import {IconButton} from '../../../components/inputs/IconButton';
import {useToday} from '../../../context/TodayProvider';
import {getAccountName} from '../../../domain/account';
import {formatInlineDayAndTime} from '../../../domain/dateText';
import {formatReference, parseReference} from '../../../domain/identifiers';
import {getParsedValue} from '../../../domain/parseResult';
import {collapseWhitespace} from '../../../domain/text';
import type {Transaction} from '../../../domain/transaction';
import {summarizeTransaction} from '../../../domain/transactionText';
import {
  useLastReference,
  useReferenceMatch,
} from '../../../hooks/useSuggestions';
import {useTextActions} from '../../../hooks/useTextActions';
import {SPACING} from '../../../theme/metrics';
import {type FieldProps, FieldRow} from './FieldRow';

export function ReferenceField({form, setting}: FieldProps) {
  const {id, walletId, fieldTexts} = form.draft;
  const today = useToday();
  const {pasteText} = useTextActions();
  const {data: lastReference} = useLastReference(walletId);
  const {data: match} = useReferenceMatch({
    id,
    walletId,
    referenceNo: getParsedValue(parseReference(fieldTexts.REFERENCE)),
  });
  // A keyboard switch applies to one draft and one wallet.
  const keyboardScope = `${id} ${walletId}`;
  const [switchedScope, setSwitchedScope] = useState<string | null>(null);
  const isSwitched = switchedScope === keyboardScope;
  const isNumericByDefault = /^\d+$/.test(lastReference ?? '');
  const isNumeric = isSwitched ? !isNumericByDefault : isNumericByDefault;

  function applyPastedText(text: string) {
    const result = parseReference(text);
    form.actions.changeFieldText(
      'REFERENCE',
      result.isValid ? formatReference(result.value) : collapseWhitespace(text),
    );
  }

  function describeMatch(transaction: Transaction) {
    const summary = `${summarizeTransaction(transaction)}, ${formatInlineDayAndTime(transaction.occurredAt, today)}`;
    return transaction.walletId === walletId
      ? `Already used: ${summary}`
      : `Also used on ${getAccountName(transaction.walletId, form.context.settings.wallets)}: ${summary}`;
  }

  return (
    <FieldRow
      form={form}
      setting={setting}
      inputProps={{
        inputMode: isNumeric ? 'numeric' : 'text',
        autoCapitalize: isNumeric ? 'none' : 'characters',
      }}
      buttons={
        <>
          {form.activeInput === 'REFERENCE' && (
            <IconButton
              icon={isNumeric ? 'abc' : '123'}
              label={isNumeric ? 'Type letters' : 'Type digits'}
              color="accent"
              size={32}
              onPress={() =>
                setSwitchedScope(isSwitched ? null : keyboardScope)
              }
            />
          )}
          <IconButton
            icon="content-paste"
            label="Paste"
            size={20}
            onPress={() => pasteText(applyPastedText)}
          />
        </>
      }>
      {match && (
        <View style={styles.match}>
          <Notice
            tone={match.walletId === walletId ? 'warning' : 'accent'}
            message={describeMatch(match)}
          />
        </View>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({match: {paddingBottom: SPACING.sm}});
