import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import {
  selectCountProgress,
  selectUnfinishedCountWarehouse,
} from '../../store/selectors/stockCounts';
import { joinDetails } from '../../utils/text';
import Card from '../Card';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';

function WarehouseCountCard({ warehouse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const scope = useMemo(() => ({ warehouseId: warehouse.id }), [warehouse.id]);
  const { countedCount, totalCount } = useSelector(state =>
    selectCountProgress(state, scope),
  );
  const progressText = t('stockCount.progress', {
    counted: formatNumber(countedCount),
    total: formatNumber(totalCount),
  });

  return (
    <Card>
      <ListRow
        leading={<IconBadge icon="clipboard-clock-outline" tone="warning" />}
        title={t('stockCount.resume')}
        subtitle={joinDetails([progressText, warehouse.name])}
        hasChevron
        onPress={() => navigation.navigate('StockCount', scope)}
      />
    </Card>
  );
}

/** Leads back to a warehouse count that was started and not posted, if there is one. */
export default function UnfinishedCountCard() {
  const warehouse = useSelector(selectUnfinishedCountWarehouse);
  return warehouse ? <WarehouseCountCard warehouse={warehouse} /> : null;
}
