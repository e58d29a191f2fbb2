import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { getErrorMessage } from '../api/errorMessage';
import { selectWriteByClientId } from '../store/queueSlice';
import { discardWrite, retryWrite } from '../store/queueThunks';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { useWriteLabeler } from './useWriteLabeler';

const MAX_LISTED_DEPENDANT_COUNT = 4;

/** Discard, Edit and Retry for the failed `write`, which holds back `dependants`. */
export function useFailedWriteActions(write, dependants) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getWriteLabel = useWriteLabeler();
  const { clientId, form } = write;

  function showError(error) {
    showToast({ tone: 'error', message: getErrorMessage(error, t) });
  }

  function describeDependants() {
    const unlistedCount = dependants.length - MAX_LISTED_DEPENDANT_COUNT;
    return [
      t('queue.discardDependants', { count: dependants.length }),
      ...dependants
        .slice(0, MAX_LISTED_DEPENDANT_COUNT)
        .map(dependant => `• ${getWriteLabel(dependant)}`),
      ...(unlistedCount > 0
        ? [t('queue.moreDependants', { count: unlistedCount })]
        : []),
    ].join('\n');
  }

  async function confirmDiscard() {
    const consequence = t('queue.discardMessage', {
      title: getWriteLabel(write),
    });
    const isConfirmed = await confirm({
      title: t('queue.discardTitle'),
      message:
        dependants.length > 0
          ? `${consequence}\n\n${describeDependants()}`
          : consequence,
      confirmLabel: t('queue.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.dispatch(discardWrite(clientId)).catch(showError);
    }
  }

  function openForm() {
    navigation.push(form.routeName, {
      ...form.params,
      failedClientId: clientId,
    });
  }

  async function sendAgain() {
    try {
      await store.dispatch(retryWrite(clientId));
    } catch (error) {
      showError(error);
      return;
    }
    // A repeated refusal restores the same card, which would look like no attempt.
    const refusal = selectWriteByClientId(store.getState(), clientId)?.error;
    if (refusal) {
      showError(refusal);
    }
  }

  return { confirmDiscard, openForm, sendAgain };
}
