import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOrderPosted } from '../../utils/orders';
import { listOpenItems } from '../../utils/portionForm';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/**
 * Renders <Form context rows />, where rows is buildRows(open items), unless no line is open in
 * `stage`. The context keeps the order from the opening: `order` includes the form's own write as
 * soon as it is queued.
 */
export default function PortionFormGate({
  order,
  products,
  stage,
  buildRows,
  Form,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [context] = useState({ order, products, stage });
  const [rows] = useState(() =>
    buildRows(isOrderPosted(order) ? listOpenItems(context) : []),
  );

  if (rows.length > 0) {
    return <Form context={context} rows={rows} />;
  }
  return (
    <Screen
      title={t(`fulfillment.${stage}.title`, { context: order.kind })}
      subtitle={order.number}
    >
      <EmptyState
        icon="check"
        title={t(`fulfillment.${stage}.empty`, { context: order.kind })}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
