import fc from 'fast-check';

const TEXTS: readonly string[] = [
  'Credit score',
  'a < b & "c" \'d\' ]]>',
  'First line\nsecond line\r\n\tthird',
  'Кредитний рейтинг',
  '信用スコア 🙂',
  ' padded ',
  '',
];

/** A seeded source of choices. */
export interface Random {
  /** Both limits are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  pickOption<Item>(items: readonly [Item, ...Item[]]): Item;
  /** Picks up to `maximumCount` items; an item can be picked twice. */
  pickItems<Item>(items: readonly Item[], maximumCount: number): Item[];
  pickText(): string;
}

export function createRandom(seed: number): Random {
  const [stream] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  const pickInteger = (minimum: number, maximum: number): number =>
    minimum + (Number(stream?.next().value) % (maximum - minimum + 1));
  const pickItem = <Item>(items: readonly Item[]): Item | undefined => items[pickInteger(0, items.length - 1)];
  return {
    pickInteger,
    pickItem,
    pickOption: (items) => pickItem(items) ?? items[0],
    pickItems: (items, maximumCount) =>
      Array.from({ length: pickInteger(1, maximumCount) }, () => pickItem(items)).filter((item) => item !== undefined),
    pickText: () => pickItem(TEXTS) ?? '',
  };
}
