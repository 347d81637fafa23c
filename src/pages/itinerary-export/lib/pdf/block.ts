import type { Markup } from '../markup';
import type { PageItem } from '../paginate';

/** A full-width piece of a PDF page, of known height. */
export type Block = PageItem<Markup>;
