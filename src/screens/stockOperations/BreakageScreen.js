import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import QuantityField from '../../components/forms/QuantityField';
import BreakageReasonField from '../../components/stockOperations/BreakageReasonField';
import StockChangeRow from '../../components/stockOperations/StockChangeRow';
import StockLevelCard from '../../components/stockOperations/StockLevelCard';
import { useInitialStockLevel } from '../../hooks/stockOperations/useInitialStockLevel';
import { useStockOutRule } from '../../hooks/stockOperations/useStockOutRule';
import { useWriteForm } from '../../hooks/useWriteForm';
import { selectProductById } from '../../store/selectors/products';
import { readNumberInput } from '../../utils/numberInput';
import {
  buildChoiceRule,
  buildNoteRule,
  buildQtyRule,
} from '../../utils/validation';

export default function BreakageScreen() {
  const { t } = useTranslation();
  const { productId, warehouseId } = useInitialStockLevel();
  const limitToStock = useStockOutRule();

  const form = useWriteForm({
    initialValues: { warehouseId, productId, qty: '1', reason: null, note: '' },
    schema: values => ({
      warehouseId: buildChoiceRule(),
      productId: buildChoiceRule(),
      qty: limitToStock(buildQtyRule(), values.warehouseId),
      reason: buildChoiceRule(),
      note: buildNoteRule(),
    }),
    buildWrite: payload => ({
      type: 'createBreakage',
      payload,
      successMessage: t('stockOperations.breakage.saved'),
    }),
    getRefusedFieldName: ({ code }) => code === 'insufficient_stock' && 'qty',
  });
  const product = useSelector(state =>
    selectProductById(state, form.values.productId),
  );

  return (
    <FormScreen
      form={form}
      title={t('stockOperations.breakage.title')}
      buttons={[{ label: t('stockOperations.breakage.save') }]}
    >
      <StockLevelCard form={form}>
        {product && (
          <>
            <QuantityField
              name="qty"
              label={t('stockOperations.breakage.qty')}
              product={product}
              isLarge
            />
            <StockChangeRow
              form={form}
              label={t('stockOperations.inStock')}
              product={product}
              qty={readNumberInput(form.values.qty)}
              fromWarehouseId={form.values.warehouseId}
            />
          </>
        )}
      </StockLevelCard>
      <Card isPadded>
        <BreakageReasonField />
      </Card>
      <NoteField />
    </FormScreen>
  );
}
