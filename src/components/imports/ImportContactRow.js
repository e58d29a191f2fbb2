import { memo } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { toDecimal } from '../../utils/decimal';
import AppText from '../AppText';
import Avatar from '../Avatar';
import DetailLine from '../DetailLine';
import ListRow from '../ListRow';
import ReplacedValues from './ReplacedValues';

function ImportContactRow({ row }) {
  const { formatMoney } = useFormat();
  return (
    <ListRow
      leading={<Avatar name={row.name} />}
      title={row.name}
      subtitle={<DetailLine parts={[row.person, row.phone]} />}
      trailing={
        !toDecimal(row.openingBalance).isZero() && (
          <AppText variant="bodyBold">
            {formatMoney(row.openingBalance)}
          </AppText>
        )
      }
    >
      <ReplacedValues row={row} />
    </ListRow>
  );
}

export default memo(ImportContactRow);
