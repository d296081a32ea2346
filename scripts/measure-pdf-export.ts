/** Measures the journal's HTML and its printing. docs/privacy.md holds the results. */
import { chromium } from '@playwright/test';
import { createInstance } from 'i18next';

import playwrightConfig from '../playwright.config';
import { createPartReader } from '../src/domain/journal-parts';
import { en } from '../src/locales/en';
import { buildJournalDocument, type Translator } from '../src/services/journal-document';
import { createJournalLoaders, type JournalShape } from '../test/helpers/generated-journal';

const TEXT_LENGTH = 120;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function measureLiveHeap(): number {
  if (!global.gc) throw new Error('global.gc is missing: pass --expose-gc');
  global.gc();
  return process.memoryUsage().heapUsed;
}

async function printDocument(html: string): Promise<Record<string, string | number>> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  const startMs = performance.now();
  await page.setContent(html);
  const pdf = await page.pdf({ format: 'A4' });
  const printMs = Math.round(performance.now() - startMs);
  await browser.close();
  const pageCount = pdf.toString('latin1').split(/\/Type \/Page\b/).length - 1;
  return { pageCount, pdfSize: formatMegabytes(pdf.length), printMs };
}

async function measureExport(shape: JournalShape, translator: Translator): Promise<object> {
  const baselineBytes = measureLiveHeap();
  const readPart = createPartReader(...createJournalLoaders(shape));
  let [partCount, peakBytes, largestHtml] = [0, 0, ''];
  for (let isLast = false; !isLast; partCount += 1) {
    const part = await readPart();
    const html = buildJournalDocument(part.entries, translator);
    peakBytes = Math.max(peakBytes, measureLiveHeap() - baselineBytes);
    if (html.length > largestHtml.length) largestHtml = html;
    isLast = part.isLast;
  }
  return {
    partCount,
    liveHeap: formatMegabytes(peakBytes),
    largestHtml: formatMegabytes(Buffer.byteLength(largestHtml)),
    ...(await printDocument(largestHtml)),
  };
}

async function measureExports(): Promise<void> {
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });
  const translator = { t, language: 'en', formatDate: String, getIntensityName: String };
  for (const yearCount of [1, 10, 20]) {
    const count = yearCount * 365;
    const shape = {
      checkInCount: count,
      thoughtLogCount: count,
      thoughtLogsPerDay: 1,
      textLength: TEXT_LENGTH,
    };
    console.log({ yearCount, ...(await measureExport(shape, translator)) });
  }
}

void measureExports();
