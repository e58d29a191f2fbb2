import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSupersededWrites } from '../store/queueSlice';
import { showToast } from '../utils/toast';
import { useWriteLabeler } from './useWriteLabeler';

// Lets the form show its "Saved" toast first, which the notice then replaces.
const NOTICE_DELAY_MS = 300;

/** Shows a toast when an edit loses to a newer edit. Mount it once. */
export function useQueueNotices() {
  const { t } = useTranslation();
  const getWriteLabel = useWriteLabeler();
  const writes = useSelector(selectSupersededWrites);
  const previousCountRef = useRef(0);

  useEffect(() => {
    if (writes.length > previousCountRef.current) {
      const title = getWriteLabel(writes[writes.length - 1]);
      const message = t('queue.newerEditWonToast', { title });
      setTimeout(
        () => showToast({ tone: 'warning', message }),
        NOTICE_DELAY_MS,
      );
    }
    previousCountRef.current = writes.length;
  });
}
