import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from './useAdapters';

/** Deletes exported files, which hold company records, once nobody is signed in. */
export function useDownloadCleanup() {
  const { files } = useAdapters();
  const isSignedOut = useSelector(
    state => state.session.status === 'signedOut',
  );

  useEffect(() => {
    if (isSignedOut) {
      // After a failure, the next sign-out or signed-out launch tries again.
      files.deleteDownloads().catch(() => {});
    }
  }, [files, isSignedOut]);
}
