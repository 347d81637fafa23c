import type { Markup } from '../markup';

/** A full-width piece of a page that is never split. */
export type Block = {
  heightPt: number;
  content: Markup;
  /** Keeps a heading on the same page as the block after it. */
  keepsWithNext?: boolean;
  /** Printed above this block when it is the first on a page, such as a table's header row. */
  repeatedHeader?: Block;
};

export function sumHeightsPt(items: { heightPt: number }[]): number {
  return items.reduce((totalPt, item) => totalPt + item.heightPt, 0);
}

function groupInseparableBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepsWithNext) groups.at(-1)?.push(block);
    else groups.push([block]);
  });
  return groups;
}

/** Distributes `blocks` over pages. Every page after the first starts with `continuationHeading`. */
export function paginateBlocks(
  blocks: Block[],
  continuationHeading: Block,
  pageHeightPt: number,
): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const group of groupInseparableBlocks(blocks)) {
    if (page.length > 0 && sumHeightsPt(page) + sumHeightsPt(group) > pageHeightPt) {
      const repeatedHeader = group[0]?.repeatedHeader;
      page = repeatedHeader ? [continuationHeading, repeatedHeader] : [continuationHeading];
      pages.push(page);
    }
    page.push(...group);
  }
  return pages;
}
