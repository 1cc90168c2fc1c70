/** Returns the body of a PATCH: the fields of `edited` that differ from `original`. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const isChanged = (name: string) =>
    JSON.stringify(original[name]) !== JSON.stringify(edited[name]);
  // The server takes `lat` and `lng` only together.
  const isIncluded = (name: string) =>
    name === 'lat' || name === 'lng' ? isChanged('lat') || isChanged('lng') : isChanged(name);

  const entries = Object.entries(edited).filter(([name]) => isIncluded(name));
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

/**
 * Patches `stored` where it differs from `edited`, and returns the resulting record. A create
 * that is repeated after a lost response needs it too, as it returns the first attempt's values.
 */
export async function patchChangedFields<
  Fields extends Record<string, unknown>,
  Stored extends Fields,
>(
  stored: Stored,
  edited: Fields,
  updateRecord: (changes: Partial<Fields>) => Promise<Stored>,
): Promise<Stored> {
  const changes = pickChangedFields<Fields>(stored, edited);
  return hasChanges(changes) ? updateRecord(changes) : stored;
}
