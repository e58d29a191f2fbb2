import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useScreenPlacement } from '../useScreenPlacement';
import { useWrite } from '../useWrite';

export function useDraftActions(order) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatMoney } = useFormat();
  const { isDetailPane } = useScreenPlacement();
  const { saveWrite, savingType } = useWrite();

  function confirmDraft() {
    return saveWrite({
      type: 'confirmOrder',
      payload: { orderId: order.id },
      successMessage: t('orderDetail.confirmed'),
    });
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: t('orderDetail.delete.title'),
      message: t('orderDetail.delete.message', {
        amount: formatMoney(order.total),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The queued write removes the draft at once, so the screen closes first.
    if (!isDetailPane) {
      navigation.goBack();
    }
    await saveWrite({
      type: 'deleteOrder',
      payload: { id: order.id },
      successMessage: t('orderDetail.delete.saved'),
    });
  }

  return {
    confirmDraft,
    deleteDraft,
    isConfirming: savingType === 'confirmOrder',
  };
}
