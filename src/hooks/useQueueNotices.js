import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSupersededWrites } from '../store/queueSlice';
import { showToast } from '../utils/toast';

// Lets the form show its "Saved" toast first, which the notice then replaces.
const NOTICE_DELAY_MS = 300;

/** Shows a toast when an edit loses to a newer edit. Mount it once. */
export function useQueueNotices() {
  const { t } = useTranslation();
  const supersededCount = useSelector(selectSupersededWrites).length;
  const previousCountRef = useRef(0);

  useEffect(() => {
    const hasIncreased = supersededCount > previousCountRef.current;
    previousCountRef.current = supersededCount;
    if (!hasIncreased) {
      return undefined;
    }
    const timer = setTimeout(
      () => showToast({ tone: 'warning', message: t('queue.newerEditWon') }),
      NOTICE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [supersededCount, t]);
}
