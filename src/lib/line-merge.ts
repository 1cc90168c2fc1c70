/** A three-way merge of text that has one entry per line. */

import { mergeIdEdits } from './selection';

/** Returns each line prefixed with its occurrence number, so that equal lines have distinct keys. */
export function listLineKeys(text: string): string[] {
  const countsByLine = new Map<string, number>();
  return (text ? text.split('\n') : []).map((line) => {
    const count = (countsByLine.get(line) ?? 0) + 1;
    countsByLine.set(line, count);
    return `${count}:${line}`;
  });
}

/**
 * Applies to `latest` the line additions and removals that turned `baseKeys` into `edited`. Returns
 * `edited` itself if the merge has the same lines, or none, which a required field cannot store.
 */
export function mergeLineEdits(baseKeys: string[], edited: string, latest: string): string {
  const editedKeys = listLineKeys(edited);
  const keys = mergeIdEdits(baseKeys, editedKeys, listLineKeys(latest));
  const hasSameLines =
    keys.length === editedKeys.length && keys.every((key) => editedKeys.includes(key));
  const merged = keys.map((key) => key.slice(key.indexOf(':') + 1)).join('\n');
  return hasSameLines ? edited : merged.trim() || edited;
}
