/** `JSON.parse` revivers, for a scene's `reviveResponse`. */

const COUNT_KEY = /^(\w+Count|count|totalResponded)$/;
/** One factor for every count keeps totals and percentages consistent. */
const COUNT_FACTOR = 137;

const TEXT_SUFFIXES: [key: RegExp, suffix: string][] = [
  [/^(name|\w+Name)$/, ' Featherstonehaugh-Vandenberghe of the Lakes'],
  [/^(address|\w+Address)$/, ', Northwest Old Lake Winnebago County Trunk Highway, Building 12'],
  [/^(rank|memberRank|unitNumber|issuer|instructor)$/, ' Technical Rescue Division'],
  [
    /^(notes?|topic|title|description|hazards|violations|reviewComment)$/,
    ', second entrance behind the loading dock, key box to the left of the sprinkler connection',
  ],
];

/** Makes the names in a response long and its counts large. */
export function enlargeValue(key: string, value: unknown): unknown {
  if (typeof value === 'number') return COUNT_KEY.test(key) ? value * COUNT_FACTOR : value;
  if (typeof value !== 'string' || value === '') return value;
  if (key === 'email') return `featherstonehaugh.vandenberghe.${value}`;
  return value + (TEXT_SUFFIXES.find(([pattern]) => pattern.test(key))?.[1] ?? '');
}

/** Returns a reviver that replaces the keys of `values` at any depth. */
export function overrideValues(values: Record<string, unknown>) {
  return (key: string, value: unknown) => (key in values ? values[key] : value);
}
