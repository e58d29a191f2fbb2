import { useFormat } from '../../hooks/useFormat';
import { calculateChangePercent } from '../../utils/reportFigures';
import { REPORT_TYPES } from '../../utils/reportTypes';
import StatusChip from '../StatusChip';

function getTone(sign, favorableSign) {
  if (sign === 0 || !favorableSign) {
    return 'brand';
  }
  return sign === favorableSign ? 'success' : 'error';
}

/** The change of `report`'s total from the previous period, if a percentage can state it. */
export default function ChangeChip({ type, report }) {
  const { formatNumber } = useFormat();
  const { figureName, favorableSign } = REPORT_TYPES[type];
  const percent = calculateChangePercent(
    report.totals[figureName],
    report.previousTotals?.[figureName],
  );

  if (percent === null) {
    return null;
  }
  const arrowIcon = percent > 0 ? 'arrow-top-right' : 'arrow-bottom-right';
  return (
    <StatusChip
      icon={percent !== 0 && arrowIcon}
      tone={getTone(Math.sign(percent), favorableSign)}
      label={`${formatNumber(percent, { isSigned: true })}%`}
    />
  );
}
