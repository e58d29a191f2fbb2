import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errorMessage';
import { checkImportFile } from '../../store/importThunks';
import { showToast } from '../../utils/toast';
import { useAdapters } from '../useAdapters';

const MAX_FILE_SIZE_MB = 10;
const BYTES_PER_MB = 1024 * 1024;

function findFileError(job) {
  return job.errors.find(error => error.rowNumber === null)?.message;
}

/**
 * Picks a file and has the server check it. `upload` is null until then, and afterwards holds
 * `file` and one of: `progress`; `job`, the Import to review; `fileError`, a message that calls
 * for another file; `requestError`, a message that calls for a retry.
 */
export function useImportUpload(type) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { documentPicker } = useAdapters();
  const abortControllerRef = useRef(null);
  const [upload, setUpload] = useState(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function checkFile(file) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const setResult = result =>
      !signal.aborted && setUpload({ file, ...result });
    const onProgress = progress => setResult({ progress });

    if (file.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      setResult({
        fileError: t('imports.tooLarge', { limit: MAX_FILE_SIZE_MB }),
      });
      return;
    }
    onProgress({ uploadedFraction: 0, rowCount: 0 });
    try {
      const job = await dispatch(
        checkImportFile({ type, file, signal, onProgress }),
      );
      const fileError = findFileError(job);
      setResult(fileError ? { fileError } : { job });
    } catch (error) {
      setResult({ requestError: getErrorMessage(error, t) });
    }
  }

  async function chooseFile() {
    try {
      const file = await documentPicker.pickDocument();
      if (file) {
        checkFile(file);
      }
    } catch {
      showToast({ tone: 'error', message: t('imports.pickerError') });
    }
  }

  function clearUpload() {
    abortControllerRef.current?.abort();
    setUpload(null);
  }

  return {
    upload,
    chooseFile,
    retryUpload: () => checkFile(upload.file),
    clearUpload,
  };
}
