import {getAccountIcon, TX_TYPE_ICONS} from '../../components/icons';
import {Card} from '../../components/layout/Card';
import {useSettings} from '../../context/SettingsContext';
import type {Earnings} from '../../domain/earnings';
import {sumTotals} from '../../domain/totals';
import {TX_TYPE_LABELS, TX_TYPES, type TxType} from '../../domain/transaction';
import {BreakdownRow} from './BreakdownRow';

interface BreakdownCardsProps {
  earnings: Earnings;
  onPressRow: (filter: {walletId: string} | {txType: TxType}) => void;
}

export function BreakdownCards({
  earnings: {totals, groups},
  onPressRow,
}: BreakdownCardsProps) {
  const {wallets} = useSettings();
  const listedWallets = wallets.filter(
    ({id, active}) => active || groups.some(group => group.walletId === id),
  );
  return (
    <>
      <Card title="By wallet">
        {listedWallets.map(({id, name}) => (
          <BreakdownRow
            key={id}
            icon={getAccountIcon(id, wallets)}
            name={name}
            totals={sumTotals(groups.filter(group => group.walletId === id))}
            periodFeeCentavos={totals.feeCentavos}
            onPress={() => onPressRow({walletId: id})}
          />
        ))}
      </Card>
      <Card title="By type">
        {TX_TYPES.map(txType => (
          <BreakdownRow
            key={txType}
            icon={TX_TYPE_ICONS[txType]}
            name={TX_TYPE_LABELS[txType]}
            totals={sumTotals(groups.filter(group => group.txType === txType))}
            periodFeeCentavos={totals.feeCentavos}
            onPress={() => onPressRow({txType})}
          />
        ))}
      </Card>
    </>
  );
}
