import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { commitImport, reviewImport } from '../../store/importThunks';
import { useServerAction } from '../useServerAction';

/** Holds `checkedJob` through changes of its options until it is committed. */
export function useImportReview(checkedJob) {
  const dispatch = useDispatch();
  const [job, setJob] = useState(checkedJob);
  const [requestedOptions, setRequestedOptions] = useState({});

  async function renewReview(options) {
    setRequestedOptions(options);
    setJob(await dispatch(reviewImport(job.id, options)));
  }

  async function commitJob() {
    try {
      setJob(await dispatch(commitImport(job.id)));
    } catch (error) {
      if (error.status === 409) {
        await renewReview({});
      }
      throw error;
    }
  }

  const reviewAction = useServerAction(renewReview);
  const commitAction = useServerAction(commitJob);
  const isBusy = reviewAction.isLoading || commitAction.isLoading;

  return {
    job,
    isBusy,
    commitAction,
    /** The change that the server is checking, which its control shows at once. */
    pendingOptions: reviewAction.isLoading ? requestedOptions : {},
    changeOptions: options => !isBusy && reviewAction.onPress(options),
  };
}
