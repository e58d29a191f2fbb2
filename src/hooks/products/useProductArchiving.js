import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectOnHandQty } from '../../store/selectors/stock';
import { isPositive } from '../../utils/decimal';
import { showToast } from '../../utils/toast';
import { useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useWrite } from '../useWrite';

export function useProductArchiving(product) {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const confirm = useConfirm();
  const { saveWrite, isSaving } = useWrite();
  const onHandQty = useSelector(state => selectOnHandQty(state, product.id));

  function saveArchived(archived) {
    return saveWrite({
      type: 'updateProduct',
      payload: { id: product.id, archived },
      successMessage: t(
        archived ? 'products.archivedToast' : 'products.restoredToast',
      ),
    });
  }

  async function archiveProduct() {
    if (isPositive(onHandQty)) {
      showToast({
        tone: 'warning',
        message: t('products.archiveHasStock', {
          qty: formatQtyWithUnit(onHandQty, product.unit),
        }),
      });
      return;
    }
    const isConfirmed = await confirm({
      title: t('products.archiveConfirm.title'),
      message: t('products.archiveConfirm.message', { name: product.name }),
      confirmLabel: t('common.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveArchived(true);
    }
  }

  return {
    archiveProduct,
    restoreProduct: () => saveArchived(false),
    isSaving,
  };
}
