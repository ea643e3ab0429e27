/** A name as it is searched and sorted: without case, accents or punctuation. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.-]/g, '');

/** The same for names that differ in case, spacing or a final full stop. "1 12" and "11 2" stay apart. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/(\d)\s+(?=\d)/g, '$1_')
    .replace(/[\s\u200B\uFEFF]/g, '')
    .replace(/\.$/, '');

/** The items whose names hold every typed word, whatever its case, accents, spacing or order. */
export function searchByName<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
  typed: string,
): Item[] {
  const words = fold(typed).match(/\S+/g) ?? [];
  return items.filter(item =>
    words.every(word => fold(nameOf(item)).replace(/\s/g, '').includes(word)),
  );
}
