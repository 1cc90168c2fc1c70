/** Reads, changes and compares the answers of a NERIS section. A path looks like `aids.0.type`. */

import type { NerisLocation, NerisSection } from '@/api/schema';
import { toEpochMs } from '@/lib/instants';

type Container = Record<string, unknown>;

/** The values that replace a null `location` and a null `callCreatedAt`. */
export interface NerisDefaults {
  location: NerisLocation | undefined;
  callCreatedAt: string;
}

export function applyDefaults(section: NerisSection | null, defaults: NerisDefaults): NerisSection {
  return {
    ...section,
    location: section?.location ?? defaults.location,
    callCreatedAt: section?.callCreatedAt ?? defaults.callCreatedAt,
  };
}

export function getAnswer<Answer>(section: NerisSection | null, path: string): Answer | null {
  const answer = path
    .split('.')
    .reduce<unknown>((parent, key) => (parent as Container | null)?.[key], section);
  return (answer ?? null) as Answer | null;
}

/** Returns the selection of a field that holds one code or a list of codes. */
export function getCodes(section: NerisSection, path: string): string[] {
  return [getAnswer<string | string[]>(section, path) ?? []].flat();
}

function replaceValue(parent: unknown, [key, ...childKeys]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const child = replaceValue((parent as Container | null)?.[key], childKeys, value);
  return Object.assign(/^\d+$/.test(key) ? [] : {}, parent, { [key]: child });
}

/** Returns a copy of `section` with `answer` at `path`, and creates any missing parent. */
export function setAnswer(section: NerisSection | null, path: string, answer: unknown) {
  return replaceValue(section, path.split('.'), answer) as NerisSection;
}

/**
 * Returns a string that ignores how the server trims text, formats times, orders keys and fills in
 * empty fields. It is empty when nothing is answered. `name` is the key or the path of `answer`.
 */
export function serializeAnswer(answer: unknown, name = ''): string {
  if (answer === null || answer === undefined) return '';
  if (typeof answer === 'string') {
    return name.endsWith('At') ? String(toEpochMs(answer)) : answer.trim();
  }
  if (typeof answer !== 'object') return JSON.stringify(answer);
  const parts = Array.isArray(answer)
    ? answer.map((entry) => serializeAnswer(entry))
    : Object.entries(answer)
        .map(([key, value]) => [key, serializeAnswer(value, key)])
        .filter(([, text]) => text !== '')
        .sort();
  return parts.length === 0 ? '' : JSON.stringify(parts);
}

export function hasSameAnswer(
  first: NerisSection | null,
  second: NerisSection | null,
  path: string,
): boolean {
  return (
    serializeAnswer(getAnswer(first, path), path) === serializeAnswer(getAnswer(second, path), path)
  );
}

/** Returns the top-level fields of `section` that differ from each of `others`. */
export function pickDifferentAnswers(
  section: NerisSection,
  others: (NerisSection | null)[],
): NerisSection {
  return Object.fromEntries(
    Object.entries(section).filter(
      ([key]) => !others.some((other) => hasSameAnswer(section, other, key)),
    ),
  );
}
