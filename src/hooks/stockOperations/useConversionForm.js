import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import {
  selectActiveProducts,
  selectProductById,
  selectProductBySku,
} from '../../store/selectors/products';
import { suggestSku } from '../../utils/productSuggestions';
import { findConversionTarget } from '../../utils/stockOperations';
import {
  buildChoiceRule,
  buildNoteRule,
  buildQtyRule,
} from '../../utils/validation';
import { useScreenResult } from '../useScreenResult';
import { useWriteForm } from '../useWriteForm';
import { useInitialStockLevel } from './useInitialStockLevel';
import { useStockOutRule } from './useStockOutRule';

export function useConversionForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const initialLevel = useInitialStockLevel();
  const limitToStock = useStockOutRule();
  const products = useSelector(selectActiveProducts);
  const findTargetId = product =>
    findConversionTarget(product, products)?.id ?? null;

  const form = useWriteForm({
    initialValues: {
      warehouseId: initialLevel.warehouseId,
      productId: initialLevel.productId,
      qty: '1',
      toProductId: findTargetId(initialLevel.product),
      note: '',
    },
    schema: ({ warehouseId }) => ({
      warehouseId: buildChoiceRule(),
      productId: buildChoiceRule(),
      qty: limitToStock(buildQtyRule({ decimalPlaces: 0 }), warehouseId),
      toProductId: buildChoiceRule(),
      note: buildNoteRule(),
    }),
    buildWrite: ({ productId, ...fields }) => ({
      type: 'createConversion',
      payload: { fromProductId: productId, ...fields },
      successMessage: t('stockOperations.conversion.saved'),
    }),
    getRefusedFieldName: ({ code }) => code === 'insufficient_stock' && 'qty',
  });
  const sheetProduct = useSelector(state =>
    selectProductById(state, form.values.productId),
  );
  const areaProduct = useSelector(state =>
    selectProductById(state, form.values.toProductId),
  );
  const resultKey = useScreenResult(productId =>
    form.setFieldValue('toProductId', productId),
  );

  function suggestAreaProduct(productId) {
    const product = selectProductById(store.getState(), productId);
    form.setFieldValue('toProductId', findTargetId(product));
  }

  function addAreaProduct() {
    const { name, category, glassType, thicknessMm, widthMm, heightMm } =
      sheetProduct;
    const isSkuTaken = sku =>
      Boolean(selectProductBySku(store.getState(), sku));
    navigation.push('ProductForm', {
      name: t('stockOperations.conversion.suggestedName', { name }),
      prefilledFields: {
        sku: suggestSku(
          { glassType, thicknessMm: Number(thicknessMm) },
          isSkuTaken,
        ),
        unit: 'm2',
        category,
        glassType,
        thicknessMm,
        widthMm,
        heightMm,
      },
      resultKey,
    });
  }

  return {
    form,
    sheetProduct,
    areaProduct,
    suggestAreaProduct,
    addAreaProduct,
  };
}
