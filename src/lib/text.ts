/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  const withoutAccents = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return withoutAccents.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the items whose text contains every word of `search`, in any order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getText: (item: Item) => string,
): Item[] {
  const searchWords = splitIntoWords(search);
  if (searchWords.length === 0) return [...items];
  return items.filter((item) => {
    const text = splitIntoWords(getText(item)).join(' ');
    return searchWords.every((word) => text.includes(word));
  });
}

export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Joins the non-empty parts of a caption, as in `14:32 · Fire · 2027-0042`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space with U+00A0, so that `text` moves to the next line as a whole. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
