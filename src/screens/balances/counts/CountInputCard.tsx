import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {MoneyField} from '../../../components/inputs/MoneyField';
import type {FormErrorState} from '../../../components/inputs/useFormErrors';
import {Card} from '../../../components/layout/Card';
import {useSettings} from '../../../context/SettingsContext';
import {getAccountName} from '../../../domain/account';
import {formatCentavos, parseCentavos} from '../../../domain/money';
import {getParsedValue} from '../../../domain/parseResult';
import {SPACING} from '../../../theme/metrics';
import {AccountHeading} from '../AccountHeading';
import {DifferenceBadge} from './DifferenceBadge';

interface CountInputCardProps {
  accountId: string;
  /** Null for an account that has no count. */
  expectedCentavos: number | null;
  text: string;
  errorState: FormErrorState;
  onChangeText: (text: string) => void;
}

export function CountInputCard({
  accountId,
  expectedCentavos,
  text,
  errorState,
  onChangeText,
}: CountInputCardProps) {
  const {wallets} = useSettings();
  const countedCentavos = getParsedValue(parseCentavos(text));
  return (
    <Card style={styles.card}>
      <AccountHeading accountId={accountId}>
        {expectedCentavos !== null && countedCentavos !== null && (
          <DifferenceBadge
            differenceCentavos={countedCentavos - expectedCentavos}
          />
        )}
      </AccountHeading>
      <View style={styles.columns}>
        {expectedCentavos !== null && (
          <View accessible style={styles.expectedColumn}>
            <AppText variant="caption" color="secondaryText">
              Should be
            </AppText>
            <AppText variant="heading" style={styles.expectedAmount}>
              {formatCentavos(expectedCentavos)}
            </AppText>
          </View>
        )}
        <MoneyField
          name={accountId}
          label={`You counted, ${getAccountName(accountId, wallets)}`}
          caption="You counted"
          errorState={errorState}
          value={text}
          onChangeText={onChangeText}
          style={styles.inputColumn}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  columns: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  expectedColumn: {minWidth: '44%'},
  expectedAmount: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
  inputColumn: {flexGrow: 1, flexBasis: 140},
});
