export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/**
 * Applies to `latestIds` the additions and removals that turned `baseIds` into `editedIds`. An
 * addition is inserted before the id that follows it in `editedIds`, or else at the end.
 */
export function mergeIdEdits(
  baseIds: string[],
  editedIds: string[],
  latestIds: string[],
): string[] {
  const base = new Set(baseIds);
  const edited = new Set(editedIds);
  const mergedIds = latestIds.filter((id) => edited.has(id) || !base.has(id));
  let insertionIndex = mergedIds.length;
  for (const id of [...editedIds].reverse()) {
    if (mergedIds.includes(id)) insertionIndex = mergedIds.indexOf(id);
    else if (!base.has(id)) mergedIds.splice(insertionIndex, 0, id);
  }
  return mergedIds;
}
