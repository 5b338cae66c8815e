import {ListCard} from '../../components/layout/ListCard';
import {ValueRow} from '../../components/layout/ValueRow';
import type {Earnings} from '../../domain/earnings';
import {formatCentavos} from '../../domain/money';

/** Renders nothing for a period without costs. */
export function CostsCard({earnings}: {earnings: Earnings}) {
  const {totals, providerChargeCentavos, transferCostCentavos} = earnings;
  const costCentavos = providerChargeCentavos + transferCostCentavos;
  const netCentavos = totals.feeCentavos - costCentavos;
  if (costCentavos === 0) {
    return null;
  }
  return (
    <ListCard>
      {providerChargeCentavos > 0 && (
        <ValueRow
          label="Provider charges"
          value={formatCentavos(-providerChargeCentavos)}
        />
      )}
      {transferCostCentavos > 0 && (
        <ValueRow
          label="Cost of moving money"
          value={formatCentavos(-transferCostCentavos)}
        />
      )}
      <ValueRow
        label="Net earnings"
        value={formatCentavos(netCentavos)}
        valueColor={netCentavos < 0 ? 'error' : 'success'}
      />
    </ListCard>
  );
}
