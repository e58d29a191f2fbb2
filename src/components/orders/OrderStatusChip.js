import { useTranslation } from 'react-i18next';

import StatusChip from '../StatusChip';

const TONES_BY_STATUS = {
  draft: 'brand',
  confirmed: 'info',
  completed: 'success',
  cancelled: 'error',
};

export default function OrderStatusChip({ order }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`orders.status.${order.status}`)}
      tone={TONES_BY_STATUS[order.status]}
    />
  );
}
