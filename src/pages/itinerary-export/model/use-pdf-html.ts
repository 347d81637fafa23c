import { useEffect, useState } from 'react';

import { MAP_ATTRIBUTION, useStaticMapRenderer } from '@/shared/map';

import { buildPdfHtml, type PdfHtml } from '../lib/pdf/build-pdf-html';
import type { ExportModel } from './export-model';

export type PdfState =
  | { status: 'building'; builtDayCount: number }
  | { status: 'failed' }
  | ({ status: 'ready' } & PdfHtml);

const INITIAL_STATE: PdfState = { status: 'building', builtDayCount: 0 };
const MAX_BLOCKING_TIME_MS = 50;

/** Builds the PDF's HTML for `model`, and never returns that of an earlier model. */
export function usePdfHtml(model: ExportModel | null): { pdf: PdfState; retryBuild: () => void } {
  const renderMap = useStaticMapRenderer();
  const [build, setBuild] = useState<{ model: ExportModel; state: PdfState } | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!model) return;
    let isCancelled = false;
    let lastYieldTimeMs = Date.now();
    const setState = (state: PdfState): void => {
      if (!isCancelled) setBuild({ model, state });
    };

    async function reportProgress(builtDayCount: number): Promise<void> {
      if (Date.now() - lastYieldTimeMs > MAX_BLOCKING_TIME_MS) {
        setState({ status: 'building', builtDayCount });
        await new Promise((resolve) => setTimeout(resolve));
        lastYieldTimeMs = Date.now();
      }
      if (isCancelled) throw new Error(`PDF build cancelled at builtDayCount=${builtDayCount}`);
    }

    buildPdfHtml(model, { renderMap, attribution: MAP_ATTRIBUTION }, reportProgress).then(
      (pdfHtml) => setState({ status: 'ready', ...pdfHtml }),
      () => setState({ status: 'failed' }),
    );
    return () => {
      isCancelled = true;
    };
  }, [model, renderMap, retryCount]);

  return {
    pdf: build && build.model === model ? build.state : INITIAL_STATE,
    retryBuild() {
      setBuild(null);
      setRetryCount(retryCount + 1);
    },
  };
}
