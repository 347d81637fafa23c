import type { ExportModel } from '../../model/export-model';
import { markup, trustMarkup } from '../markup';
import { BASE_CSS } from './base-css';
import { renderPages, type PrintMapSource } from './page';
import { buildCoverPage, COVER_CSS } from './sections/cover';
import { buildDayPages, DAYS_CSS, groupDays } from './sections/days';
import { buildIntentionsPages, INTENTIONS_CSS } from './sections/intentions';
import { buildOverviewPages, OVERVIEW_CSS } from './sections/overview';

export type PdfHtml = { html: string; pageCount: number };

const CSS = [BASE_CSS, COVER_CSS, OVERVIEW_CSS, DAYS_CSS, INTENTIONS_CSS].join('');

/**
 * Builds a self-contained HTML document of fixed A4 pages.
 * `onProgress` is awaited after each day's map, and cancels the build by rejecting.
 */
export async function buildPdfHtml(
  model: ExportModel,
  mapSource: PrintMapSource,
  onProgress?: (builtDayCount: number) => Promise<void>,
): Promise<PdfHtml> {
  const pages = [await buildCoverPage(model, mapSource), ...buildOverviewPages(model)];
  let builtDayCount = 0;
  for (const dayGroup of groupDays(model.days)) {
    pages.push(...(await buildDayPages(dayGroup, mapSource)));
    builtDayCount += dayGroup.dayCount;
    await onProgress?.(builtDayCount);
  }
  if (model.intentions) pages.push(...buildIntentionsPages(model.intentions));

  const { source } = markup`<!DOCTYPE html>
<html lang="en-AU">
<head><meta charset="utf-8"><title>${model.title}</title><style>${trustMarkup(CSS)}</style></head>
<body>${renderPages(pages, model)}</body>
</html>`;
  return { html: source, pageCount: pages.length };
}
