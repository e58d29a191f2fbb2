import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns leaveForm(onLeave), which asks before it discards unsaved changes. */
export function useLeaveForm(form) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  function confirmDiscard() {
    return confirm({
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('forms.discard.keepEditing'),
      isDestructive: true,
    });
  }

  return async function leaveForm(onLeave) {
    // A refusal that arrived after the form closed would lose its values.
    if (form.isSubmitting) {
      return;
    }
    // A locked form's values are already in the queue.
    if (!form.isDirty || form.isLocked || (await confirmDiscard())) {
      onLeave();
    }
  };
}

/** Applies leaveForm to the header's back button, Android's back button and the iOS swipe. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const leaveForm = useLeaveForm(form);
  usePreventRemove(form.isDirty || form.isSubmitting, ({ data }) =>
    leaveForm(() => navigation.dispatch(data.action)),
  );
}
