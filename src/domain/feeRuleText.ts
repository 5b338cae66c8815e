import type {FeeFormula, TieredFormula} from './feeRule';
import {formatCentavos, formatDecimal} from './money';
import {formatCount} from './text';

/** `150` is "1.5" and `200` is "2". */
export function formatBasisPoints(basisPoints: number): string {
  return formatDecimal(basisPoints).replace(/(\.0)?0$/, '');
}

function describeRateTable({
  tiers,
  stepAmountCentavos,
  stepFeeCentavos,
}: TieredFormula): string {
  const step = `${formatCentavos(stepFeeCentavos)} for every ${formatCentavos(stepAmountCentavos)}`;
  return tiers.length === 0
    ? step
    : `Rate table of ${formatCount(tiers.length, 'row')}, then ${step}`;
}

export function describeFeeFormula(formula: FeeFormula): string {
  switch (formula.mode) {
    case 'NONE':
      return 'No fee';
    case 'FLAT':
      return `${formatCentavos(formula.flatFeeCentavos)} flat`;
    case 'PERCENT': {
      const percent = `${formatBasisPoints(formula.basisPoints)}%`;
      return formula.minFeeCentavos > 0
        ? `${percent}, minimum ${formatCentavos(formula.minFeeCentavos)}`
        : percent;
    }
    case 'TIERED':
      return describeRateTable(formula);
  }
}
