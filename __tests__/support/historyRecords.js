/** Builds records with the ids '1', '2', …, created that many minutes into 2026. */
export function buildHistoryRecords(buildRecord, count, fields) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord({
      id: String(index + 1),
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, index + 1)).toISOString(),
      ...fields,
    }),
  );
}
