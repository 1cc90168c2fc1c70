export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/**
 * Applies to `latestIds` the additions and removals that turned `baseIds` into `editedIds`. An
 * addition is inserted before the id that follows it in `editedIds`, or before what replaced that
 * id in `latestIds`, or else at the end.
 */
export function mergeIdEdits(
  baseIds: string[],
  editedIds: string[],
  latestIds: string[],
): string[] {
  const base = new Set(baseIds);
  const edited = new Set(editedIds);
  const mergedIds = [...latestIds];
  let insertionIndex = mergedIds.length;
  for (const id of [...editedIds].reverse()) {
    if (mergedIds.includes(id)) insertionIndex = mergedIds.indexOf(id);
    else if (!base.has(id)) mergedIds.splice(insertionIndex, 0, id);
    else {
      const precedingIds = new Set([...baseIds.slice(0, baseIds.indexOf(id)), ...editedIds]);
      insertionIndex =
        mergedIds.slice(0, insertionIndex).findLastIndex((other) => precedingIds.has(other)) + 1;
    }
  }
  return mergedIds.filter((id) => edited.has(id) || !base.has(id));
}
