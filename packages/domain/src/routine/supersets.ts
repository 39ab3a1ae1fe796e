type Linkable = { linkedToNext: boolean };

/** Items in the groups that they are done in. An item outside any superset is a group of one. */
export function supersetsOf<Item extends Linkable>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (items[index - 1]?.linkedToNext) groups[groups.length - 1]?.push(item);
    else groups.push([item]);
  });
  return groups;
}

/** For each item, its place in a superset as coaches write it (A1, A2, B1), or `null`. */
export function supersetLabels(items: readonly Linkable[]): (string | null)[] {
  const groups = supersetsOf(items);
  const supersets = groups.filter((group) => group.length > 1);
  return groups.flatMap((group) => {
    if (group.length === 1) return [null];
    const letter = String.fromCharCode('A'.charCodeAt(0) + supersets.indexOf(group));
    return group.map((_, place): string | null => `${letter}${place + 1}`);
  });
}

/** After items were moved or removed, neighbours are linked if they shared a superset before. */
export function relink<Item extends Linkable>(before: readonly Item[], after: Item[]): Item[] {
  const groups = supersetsOf(before);
  return after.map((item, index) => {
    const next = after[index + 1];
    const partners = groups.find((group) => group.includes(item)) ?? [];
    return { ...item, linkedToNext: next !== undefined && partners.includes(next) };
  });
}
