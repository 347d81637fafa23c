import { markup } from '../markup';
import { sumHeightsPt } from '../paginate';
import type { Block } from './block';
import { buildSectionHeading } from './elements';
import { CONTENT_HEIGHT_PT } from './metrics';

const MIN_LINE_COUNT = 2;
const WRITING_LINE: Block = { heightPt: 24, content: markup`<div class="row ruled"></div>` };

/** Rules the unused part of the last page for handwriting, if it has room. */
export function appendWritingLines(pages: Block[][], title: string): Block[][] {
  const lastPage = [...(pages.at(-1) ?? []), buildSectionHeading(title)];
  const lineCount = Math.floor(
    (CONTENT_HEIGHT_PT - sumHeightsPt(lastPage)) / WRITING_LINE.heightPt,
  );
  if (lineCount < MIN_LINE_COUNT) return pages;
  return [...pages.slice(0, -1), [...lastPage, ...Array<Block>(lineCount).fill(WRITING_LINE)]];
}
