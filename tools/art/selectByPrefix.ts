/** Returns the items whose name starts with one of `prefixes`, or every item if there is none. */
export function selectByPrefix<T extends { name: string }>(items: T[], prefixes: string[]): T[] {
  if (prefixes.length === 0) return items;
  return prefixes.flatMap((prefix) => {
    const matches = items.filter(({ name }) => name.startsWith(prefix));
    if (matches.length === 0) throw new Error(`No name starts with the prefix "${prefix}"`);
    return matches;
  });
}
