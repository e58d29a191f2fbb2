import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../api/errorMessage';
import { selectIsOnline } from '../store/connectionSlice';
import { downloadExport, runExport } from '../store/exportThunks';
import {
  hideProgressToast,
  showProgressToast,
  showToast,
} from '../utils/toast';
import { useAdapters } from './useAdapters';

/**
 * shareExport({ type, parameters, language? }) has the server write a file, downloads it and opens
 * the share sheet. Progress and failures are toasts. A call during another is ignored, and
 * unmounting cancels the export.
 *
 * @param {object} [options]
 * @param {() => void} [options.onReady] Called just before the share sheet opens.
 */
export function useExport({ onReady } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { files, share } = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const abortControllerRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportAndShare(request, signal) {
    const exportJob = await dispatch(runExport(request, signal));
    if (exportJob.status === 'failed') {
      showToast({ tone: 'error', message: exportJob.errorMessage });
      return;
    }
    const path = await dispatch(downloadExport(exportJob, files));
    if (!signal.aborted) {
      hideProgressToast();
      onReady?.();
      openShareSheet(path, exportJob);
    }
  }

  // Not awaited: shareFile settles only when the user leaves the share sheet.
  function openShareSheet(path, { mimeType, fileName }) {
    share
      .shareFile({ path, mimeType, title: fileName })
      .catch(() =>
        showToast({ tone: 'error', message: t('documents.shareError') }),
      );
  }

  async function shareExport(request) {
    if (abortControllerRef.current) {
      return;
    }
    if (!isOnline) {
      showToast({ tone: 'warning', message: t('documents.offline') });
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setIsExporting(true);
    showProgressToast(t('documents.preparing'));
    signal.addEventListener('abort', hideProgressToast);
    try {
      await exportAndShare(request, signal);
    } catch (error) {
      if (!signal.aborted) {
        showToast({ tone: 'error', message: getErrorMessage(error, t) });
      }
    }
    abortControllerRef.current = null;
    setIsExporting(false);
  }

  return { shareExport, isExporting };
}
