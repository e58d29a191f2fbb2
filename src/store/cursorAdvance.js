// A movement queued after a count has a syncCursor older than that count, so the server would ask
// for a recount. The count's response holds the cursor to send in its place, which the queue keeps
// as write.cursorAdvance: {from, to}.

/** Copies the latest cursorAdvance to `write`, which can stay queued longer than the count. */
export function inheritCursorAdvance(write, writes) {
  const source = writes.findLast(
    ({ sequence, cursorAdvance }) =>
      cursorAdvance && sequence <= write.sequence,
  );
  return source ? { ...write, cursorAdvance: source.cursorAdvance } : write;
}

/** Returns `write` as it is sent. */
export function applyCursorAdvance(write) {
  const { cursorAdvance, payload } = write;
  return cursorAdvance && cursorAdvance.from === payload.syncCursor
    ? { ...write, payload: { ...payload, syncCursor: cursorAdvance.to } }
    : write;
}

/** Returns the cursorAdvance of `write` once the server has answered it with `record`. */
export function readCursorAdvance(write, record) {
  // An edited count may have been taken again after the writes that follow it in the queue.
  return record?.syncCursor && !write.isReplacement
    ? { from: write.payload.syncCursor, to: record.syncCursor }
    : write.cursorAdvance;
}
