import { createSelector } from '@reduxjs/toolkit';

import { findHeldBackWrites } from './queueDependencies';
import { selectSupersededWrites, selectWrites } from './queueSlice';

/**
 * The queue as rows {section, write}, grouped by section. A 'failed' row also
 * has `dependants`, and a 'heldBack' row the `failedWrite` that it waits for.
 */
export const selectQueueRows = createSelector(
  [selectWrites, selectSupersededWrites],
  (writes, supersededWrites) => {
    const heldBackWrites = findHeldBackWrites(writes);
    const rowsBySection = {
      failed: [],
      superseded: supersededWrites.map(write => ({ write })),
      pending: [],
      heldBack: [],
    };
    writes.forEach(write => {
      const failedWrite = heldBackWrites.get(write.clientId);
      if (write.status === 'failed') {
        const dependants = writes.filter(
          ({ clientId }) => heldBackWrites.get(clientId) === write,
        );
        rowsBySection.failed.push({ write, dependants });
      } else if (failedWrite) {
        rowsBySection.heldBack.push({ write, failedWrite });
      } else {
        rowsBySection.pending.push({ write });
      }
    });
    return Object.entries(rowsBySection).flatMap(([section, rows]) =>
      rows.map(row => ({ ...row, section })),
    );
  },
);
