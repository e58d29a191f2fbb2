import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import {
  selectProductByCode,
  selectProductById,
} from '../store/selectors/products';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { useScreenResult } from './useScreenResult';

/**
 * Returns lookUpCode(code), which calls onProduct(product). With `canAdd`, an unknown code
 * offers the product form and passes on the new product. An archived product gets a toast
 * unless `acceptsArchived`.
 */
export function useProductLookup(
  onProduct,
  { acceptsArchived = false, canAdd = true } = {},
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const resultKey = useScreenResult(productId =>
    onProduct(selectProductById(store.getState(), productId)),
  );

  async function offerProductForm(barcode) {
    const isConfirmed = await confirm({
      title: t('scan.unknown.title'),
      message: t('scan.unknown.question', { code: barcode }),
      confirmLabel: t('scan.unknown.confirm'),
    });
    if (isConfirmed) {
      navigation.push('ProductForm', { barcode, resultKey });
    }
  }

  return async function lookUpCode(code) {
    const product = selectProductByCode(store.getState(), code);
    if (!product && canAdd) {
      await offerProductForm(code);
    } else if (!product) {
      showToast({ tone: 'warning', message: t('scan.unknown.title') });
    } else if (product.archived && !acceptsArchived) {
      showToast({
        tone: 'warning',
        message: t('scan.archived.toast', { name: product.name }),
      });
    } else {
      onProduct(product);
    }
  };
}
