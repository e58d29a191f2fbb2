import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import {
  selectProductByBarcode,
  selectProductById,
  selectProductBySku,
} from '../../store/selectors/products';
import {
  buildPriceUnits,
  buildProductSchema,
  buildProductValues,
  hasPriceUnitChoice,
  listPriceNames,
  readGlassSpec,
} from '../../utils/productForm';
import { suggestSku } from '../../utils/productSuggestions';
import { addCheck } from '../../utils/validation';
import { useFormat } from '../useFormat';
import { usePermissions } from '../usePermissions';
import { useReturnResult } from '../useScreenResult';
import { useWriteForm } from '../useWriteForm';

/**
 * The form that edits product `productId`, or creates one that starts with `name`, `barcode` and
 * any other product fields in `prefilledFields`.
 */
export function useProductForm({ productId, name, barcode, prefilledFields }) {
  const { t } = useTranslation();
  const { formatGlassType } = useFormat();
  const store = useStore();
  const returnResult = useReturnResult();
  const priceNames = listPriceNames(usePermissions());
  const product = useSelector(state => selectProductById(state, productId));

  function buildSchema(values, { recordId }) {
    const schema = buildProductSchema(values, priceNames);
    const addUniqueCheck = (rule, selectOwner) =>
      addCheck(rule, code => {
        const owner = selectOwner(store.getState(), code);
        const isTaken = owner && owner.id !== (productId ?? recordId);
        return isTaken && t('productForm.duplicate', { name: owner.name });
      });
    return {
      ...schema,
      sku: addUniqueCheck(schema.sku, selectProductBySku),
      barcode: addUniqueCheck(schema.barcode, selectProductByBarcode),
    };
  }

  function buildWrite(values, { changedValues, recordId }) {
    const { isNameSuggested, isSkuSuggested, ...fields } = values;
    // A per-m² price of a sheet whose size was cleared becomes a per-sheet price, as shown.
    const stalePriceNames = hasPriceUnitChoice(form.values)
      ? []
      : priceNames.filter(
          priceName => values[`${priceName}Unit`] !== values.unit,
        );
    const priceUnits = buildPriceUnits(values.unit, stalePriceNames);
    if (!productId) {
      return {
        type: 'createProduct',
        payload: { id: recordId, ...fields, ...priceUnits },
        successMessage: t('productForm.created'),
      };
    }
    return (
      changedValues && {
        type: 'updateProduct',
        payload: { id: productId, ...changedValues, ...priceUnits },
      }
    );
  }

  const form = useWriteForm({
    initialValues: {
      ...buildProductValues(
        product ?? { name, barcode, ...prefilledFields },
        priceNames,
      ),
      isNameSuggested: !productId && !name,
      isSkuSuggested: !productId,
    },
    schema: buildSchema,
    buildWrite,
    onSaved: ({ payload }) => returnResult(payload?.id),
  });

  function suggestName({ glassType, thicknessMm }) {
    const type = formatGlassType(glassType) || t('productForm.glass');
    return thicknessMm
      ? t('productForm.suggestedName', { type, thicknessMm })
      : type;
  }

  /** Sets glass type or dimension fields, and updates the name and SKU unless the user typed them. */
  function changeGlassSpec(changes) {
    const values = { ...form.values, ...changes };
    const spec = readGlassSpec(values);
    const isSkuTaken = sku =>
      Boolean(selectProductBySku(store.getState(), sku));
    form.formik.setValues({
      ...values,
      name: values.isNameSuggested ? suggestName(spec) : values.name,
      sku: values.isSkuSuggested ? suggestSku(spec, isSkuTaken) : values.sku,
    });
  }

  return { form, priceNames, changeGlassSpec };
}
