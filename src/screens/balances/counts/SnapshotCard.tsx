import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/layout/Card';
import type {ReviewedSnapshot} from '../../../domain/count';
import {formatCentavos} from '../../../domain/money';
import {AccountHeading} from '../AccountHeading';
import {AmountLine} from '../AmountLine';
import {DifferenceBadge} from './DifferenceBadge';

export function SnapshotCard({snapshot}: {snapshot: ReviewedSnapshot}) {
  const {accountId, expectedCentavos, correctedCentavos, countedCentavos} =
    snapshot;
  return (
    <Card>
      <AccountHeading accountId={accountId}>
        {correctedCentavos === null ? (
          <Badge label="Starting balance" tone="accent" />
        ) : (
          <DifferenceBadge
            differenceCentavos={countedCentavos - correctedCentavos}
          />
        )}
      </AccountHeading>
      <View>
        {expectedCentavos !== null && (
          <AmountLine
            label="Should be"
            amount={formatCentavos(expectedCentavos)}
          />
        )}
        {correctedCentavos !== null &&
          correctedCentavos !== expectedCentavos && (
            <AmountLine
              label="Should be, after later changes"
              amount={formatCentavos(correctedCentavos)}
              color="accent"
            />
          )}
        <AmountLine
          label="You counted"
          amount={formatCentavos(countedCentavos)}
        />
      </View>
    </Card>
  );
}
