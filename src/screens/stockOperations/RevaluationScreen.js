import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import AppText from '../../components/AppText';
import CostScope from '../../components/CostScope';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import RevaluationFields from '../../components/stockOperations/RevaluationFields';
import StockLevelCard from '../../components/stockOperations/StockLevelCard';
import { useInitialStockLevel } from '../../hooks/stockOperations/useInitialStockLevel';
import { useWriteForm } from '../../hooks/useWriteForm';
import { selectProductById } from '../../store/selectors/products';
import { selectStockedProductIds } from '../../store/selectors/warehouseStock';
import {
  addCheck,
  buildChoiceRule,
  buildNoteRule,
  buildPriceRule,
} from '../../utils/validation';

export default function RevaluationScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const { productId, warehouseId } = useInitialStockLevel();

  function findStockError(id, values) {
    const stockedIds = selectStockedProductIds(
      store.getState(),
      values.warehouseId,
    );
    return !stockedIds.has(id) && t('stockOperations.revaluation.noStock');
  }

  const form = useWriteForm({
    initialValues: { warehouseId, productId, avgCost: '', note: '' },
    schema: {
      warehouseId: buildChoiceRule(),
      productId: addCheck(buildChoiceRule(), findStockError),
      avgCost: buildPriceRule(),
      note: buildNoteRule(),
    },
    buildWrite: payload => ({
      type: 'createRevaluation',
      payload,
      successMessage: t('stockOperations.revaluation.saved'),
    }),
  });
  const product = useSelector(state =>
    selectProductById(state, form.values.productId),
  );

  return (
    <CostScope isCost>
      <FormScreen
        form={form}
        title={t('stockOperations.revaluation.title')}
        buttons={[{ label: t('stockOperations.revaluation.save') }]}
      >
        <StockLevelCard form={form}>
          {product && <RevaluationFields form={form} product={product} />}
        </StockLevelCard>
        <AppText variant="secondary" tone="secondary">
          {t('stockOperations.revaluation.explanation')}
        </AppText>
        <NoteField />
      </FormScreen>
    </CostScope>
  );
}
