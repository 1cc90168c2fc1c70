export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** Applies to `latestIds` the additions and removals that turned `baseIds` into `editedIds`. */
export function mergeIdEdits(
  baseIds: string[],
  editedIds: string[],
  latestIds: string[],
): string[] {
  const base = new Set(baseIds);
  const edited = new Set(editedIds);
  const keptIds = latestIds.filter((id) => edited.has(id) || !base.has(id));
  const addedIds = editedIds.filter((id) => !base.has(id));
  return [...new Set([...keptIds, ...addedIds])];
}
