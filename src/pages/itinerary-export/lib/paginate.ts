/** Content that is never split between pages. */
export type PageItem<Content> = {
  heightPt: number;
  content: Content;
  /** Keeps a heading on the same page as the item after it. */
  keepsWithNext?: boolean;
  /** Shown above this item when it is the first on a page, such as a table's header row. */
  repeatedHeader?: PageItem<Content>;
};

export function sumHeightsPt(items: PageItem<unknown>[]): number {
  return items.reduce((totalPt, item) => totalPt + item.heightPt, 0);
}

/** Puts `header` above `rows`, and again above the first row of each further page. */
export function attachHeader<Content>(
  header: PageItem<Content>,
  rows: PageItem<Content>[],
): PageItem<Content>[] {
  if (rows.length === 0) return [];
  return [
    { ...header, keepsWithNext: true },
    ...rows.map((row) => ({ ...row, repeatedHeader: header })),
  ];
}

function groupInseparableItems<Content>(items: PageItem<Content>[]): PageItem<Content>[][] {
  const groups: PageItem<Content>[][] = [];
  items.forEach((item, index) => {
    if (items[index - 1]?.keepsWithNext) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

/** Distributes `items` over pages. Every page after the first starts with `continuationHeading`. */
export function paginateItems<Content>(
  items: PageItem<Content>[],
  continuationHeading: PageItem<Content>,
  pageHeightPt: number,
): PageItem<Content>[][] {
  let page: PageItem<Content>[] = [];
  const pages = [page];
  for (const group of groupInseparableItems(items)) {
    if (page.length > 0 && sumHeightsPt(page) + sumHeightsPt(group) > pageHeightPt) {
      const repeatedHeader = group[0]?.repeatedHeader;
      page = repeatedHeader ? [continuationHeading, repeatedHeader] : [continuationHeading];
      pages.push(page);
    }
    page.push(...group);
  }
  return pages;
}
