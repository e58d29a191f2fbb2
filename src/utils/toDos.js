const PREVIEW_ROW_COUNT = 6;

/**
 * Returns the first to-dos of each group. The groups share the rows, so that a
 * long list of one type does not hide another type.
 */
export function listPreviewToDos(groups) {
  const rowCount = Math.ceil(PREVIEW_ROW_COUNT / groups.length);
  return groups.flatMap(group => group.toDos.slice(0, rowCount));
}

export function countToDos(groups) {
  return groups.reduce((count, group) => count + group.toDos.length, 0);
}
