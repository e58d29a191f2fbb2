import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMovementLabels } from '../../hooks/stock/useMovementLabels';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import { selectOnHandQty } from '../../store/selectors/stock';
import { subtractQty } from '../../utils/decimal';
import { buildNoteRule } from '../../utils/validation';
import AppText from '../AppText';
import Card from '../Card';
import FormSheet from '../forms/FormSheet';
import NoteField from '../forms/NoteField';
import ListRow from '../ListRow';
import StockChange from './StockChange';

/** Confirms the reversal of a scan or a breakage, and takes its reason. */
export default function MovementReversalSheet({
  movement,
  onReversed,
  onClose,
}) {
  const { t } = useTranslation();
  const { product, location } = useMovementLabels(movement);
  const form = useWriteForm({
    initialValues: { note: '' },
    schema: { note: buildNoteRule() },
    buildWrite: ({ note }) => ({
      type: 'reverseMovement',
      payload: { movementId: movement.id, note },
      successMessage: t('stock.reversal.saved'),
    }),
    onSaved: onReversed,
    isReopenable: false,
  });
  const qtyBefore = useValueBeforeWrite(
    form,
    useSelector(state =>
      selectOnHandQty(state, movement.productId, movement.warehouseId),
    ),
  );

  return (
    <FormSheet
      form={form}
      title={t('stock.reversal.title')}
      buttons={[{ variant: 'danger', label: t('stock.reversal.confirm') }]}
      onClose={onClose}
    >
      <AppText tone="secondary">{t('stock.reversal.message')}</AppText>
      <Card>
        <ListRow
          title={product.name}
          subtitle={location}
          trailing={
            <StockChange
              qtyBefore={qtyBefore}
              qtyAfter={subtractQty(qtyBefore, movement.qty)}
              unit={product.unit}
            />
          }
        />
      </Card>
      <NoteField
        label={t('stock.detail.reason')}
        placeholder={t('stock.reversal.reasonPlaceholder')}
      />
    </FormSheet>
  );
}
