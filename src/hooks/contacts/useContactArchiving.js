import { useTranslation } from 'react-i18next';

import { isZero, toDecimal } from '../../utils/decimal';
import { showToast } from '../../utils/toast';
import { useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useWrite } from '../useWrite';

export function useContactArchiving(contact) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const { saveWrite, isSaving } = useWrite();

  function saveArchived(archived, successMessage) {
    const payload = { id: contact.id, archived };
    return saveWrite({ type: 'updateContact', payload, successMessage });
  }

  async function archiveContact() {
    if (!isZero(contact.balance)) {
      const amount = formatMoney(toDecimal(contact.balance).abs());
      showToast({
        tone: 'warning',
        message: t('contacts.archive.hasBalance', { amount }),
      });
      return;
    }
    const isConfirmed = await confirm({
      title: t(`contacts.${contact.kind}.archiveTitle`),
      message: t('contacts.archive.message', { name: contact.name }),
      confirmLabel: t('common.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveArchived(true, t('contacts.archive.archived'));
    }
  }

  return {
    archiveContact,
    restoreContact: () => saveArchived(false, t('contacts.archive.restored')),
    isSaving,
  };
}
