/** `1 day`, `2.5 days` */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Lowercases `text` and removes diacritics, for searching and sorting names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ł/g, 'l')
    .replace(/[‘’]/g, "'")
    .trim();
}

/** Returns `items` itself, without normalising their text, if `searchText` is blank. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const searchTerm = normalizeSearchText(searchText);
  if (!searchTerm) return items;
  return items.filter((item) =>
    normalizeSearchText(getText(item)).includes(searchTerm),
  );
}
