import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { getErrorMessage } from '../api/errorMessage';
import { submitWrite } from '../store/queueThunks';
import { showToast } from '../utils/toast';

/** Report a WriteResult. A `successMessage` of null silences the saved and queued outcomes. */
export function showWriteToast({ outcome, error }, successMessage, t) {
  if (outcome === 'rejected') {
    showToast({ tone: 'error', message: getErrorMessage(error, t) });
  } else if (outcome === 'unconfirmed') {
    showToast({ tone: 'warning', message: t('forms.unconfirmed') });
  } else if (successMessage !== null) {
    showToast(
      outcome === 'saved'
        ? { tone: 'success', message: successMessage ?? t('forms.saved') }
        : { tone: 'info', message: t('forms.queued') },
    );
  }
}

/**
 * Saves from a button. saveWrite({ type, payload, successMessage? }) shows the outcome in a toast
 * and resolves to true if the write is saved or queued. A call during another is ignored.
 */
export function useWrite() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSavingRef = useRef(false);
  const [savingType, setSavingType] = useState(null);

  async function saveWrite({ type, payload, successMessage }) {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    setSavingType(type);
    const result = await dispatch(
      submitWrite({ type, payload, clientId: createUuid() }),
    );
    isSavingRef.current = false;
    setSavingType(null);
    showWriteToast(result, successMessage, t);
    return result.outcome !== 'rejected';
  }

  return { saveWrite, savingType, isSaving: savingType !== null };
}
