import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessage';
import { showToast } from '../utils/toast';

/** Returns the Button props that run `action`, an online-only request. A failure shows a toast. */
export function useServerAction(action) {
  const { t } = useTranslation();
  const [isLoading, setIsLoading] = useState(false);

  async function runAction(...args) {
    setIsLoading(true);
    try {
      await action(...args);
    } catch (error) {
      showToast({ tone: 'error', message: getErrorMessage(error, t) });
    }
    setIsLoading(false);
  }

  return { isLoading, onPress: runAction };
}
