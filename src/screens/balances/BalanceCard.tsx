import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/layout/Card';
import {useToday} from '../../context/TodayProvider';
import type {AccountBalance} from '../../domain/balance';
import {formatInlineDayAndTime} from '../../domain/dateText';
import {formatCentavos, formatSignedCentavos} from '../../domain/money';
import {LARGE_FONT_SCALE} from '../../theme/typography';
import {AccountHeading} from './AccountHeading';
import {AmountLine} from './AmountLine';

interface BalanceCardProps {
  accountId: string;
  /** Undefined for an account that has no count. */
  balance: AccountBalance | undefined;
}

export function BalanceCard({accountId, balance}: BalanceCardProps) {
  const today = useToday();
  if (!balance) {
    return (
      <Card>
        <AccountHeading accountId={accountId}>
          <Badge label="Not counted yet" tone="neutral" />
        </AccountHeading>
      </Card>
    );
  }

  const {lastCount, inCentavos, outCentavos, expectedCentavos} = balance;
  return (
    <Card>
      <AccountHeading accountId={accountId}>
        <AppText
          variant="heading"
          color={expectedCentavos < 0 ? 'error' : 'text'}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          tabular>
          {formatCentavos(expectedCentavos)}
        </AppText>
      </AccountHeading>
      <View>
        <AmountLine
          label={`Counted ${formatInlineDayAndTime(lastCount.countedAt, today)}`}
          amount={formatCentavos(lastCount.countedCentavos)}
        />
        <AmountLine
          label="Money in"
          amount={formatSignedCentavos(inCentavos)}
          color={inCentavos > 0 ? 'success' : 'text'}
        />
        <AmountLine
          label="Money out"
          amount={formatSignedCentavos(-outCentavos)}
          color={outCentavos > 0 ? 'warning' : 'text'}
        />
      </View>
    </Card>
  );
}
