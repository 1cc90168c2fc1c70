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
