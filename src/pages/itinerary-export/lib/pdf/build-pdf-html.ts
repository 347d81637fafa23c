import type { ExportModel } from '../../model/export-model';
import { markup, trustMarkup } from '../markup';
import { BASE_CSS } from './base-css';
import { renderPages, type PrintMapSource } from './page';
import { buildCoverPage, COVER_CSS } from './sections/cover';
import { buildDayPages, DAYS_CSS } from './sections/days';
import { buildIntentionsPages, INTENTIONS_CSS } from './sections/intentions';
import { buildOverviewPages, OVERVIEW_CSS } from './sections/overview';

export type PdfHtml = { html: string; pageCount: number };

const CSS = [BASE_CSS, COVER_CSS, OVERVIEW_CSS, DAYS_CSS, INTENTIONS_CSS].join('');

/**
 * Builds a self-contained HTML document of fixed A4 pages.
 * `onDayBuilt` is awaited after each day, and cancels the build by rejecting.
 */
export async function buildPdfHtml(
  model: ExportModel,
  mapSource: PrintMapSource,
  onDayBuilt?: (builtDayCount: number) => Promise<void>,
): Promise<PdfHtml> {
  const pages = [await buildCoverPage(model, mapSource), ...buildOverviewPages(model)];
  for (const [dayIndex, day] of model.days.entries()) {
    pages.push(...(await buildDayPages(day, mapSource)));
    await onDayBuilt?.(dayIndex + 1);
  }
  if (model.intentions) pages.push(...buildIntentionsPages(model.intentions));

  const { source } = markup`<!DOCTYPE html>
<html lang="en-AU">
<head><meta charset="utf-8"><title>${model.title}</title><style>${trustMarkup(CSS)}</style></head>
<body>${renderPages(pages, model)}</body>
</html>`;
  return { html: source, pageCount: pages.length };
}
