import * as fc from 'fast-check';
import { t } from 'i18next';

import { getMonth } from '@/domain/days';
import { createPartReader, type JournalEntry, type PageLoader } from '@/domain/journal-parts';
import { initializeTranslations } from '@/locales/i18n';
import { buildJournalDocument } from '@/services/journal-document';
import { createJournalLoaders, type JournalShape } from '@test/helpers/generated-journal';

const TEN_YEARS = {
  checkInCount: 3653,
  thoughtLogCount: 3653,
  thoughtLogsPerDay: 1,
  textLength: 80,
};

async function mapParts<Result>(
  loaders: [PageLoader, PageLoader],
  mapPart: (entries: JournalEntry[]) => Result,
) {
  const readPart = createPartReader(...loaders);
  const results: Result[] = [];
  for (;;) {
    const { entries, isLast } = await readPart();
    results.push(mapPart(entries));
    if (isLast) return results;
  }
}

it('puts every entry in exactly one part, newest day first', async () => {
  const shapes = fc.record({
    checkInCount: fc.nat(250),
    thoughtLogCount: fc.nat(250),
    thoughtLogsPerDay: fc.constantFrom(0.25, 1, 250),
    textLength: fc.constantFrom(1, 2000),
  });

  await fc.assert(
    fc.asyncProperty(shapes, async (shape) => {
      const entries = (await mapParts(createJournalLoaders(shape), (part) => part)).flat();

      const days = entries.map(({ day }) => day);
      expect(entries).toHaveLength(shape.checkInCount + shape.thoughtLogCount);
      expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
      expect(days).toEqual([...days].sort().reverse());
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('keeps a year of daily check-ins and two logs a week in one part', async () => {
  const shape = {
    checkInCount: 365,
    thoughtLogCount: 104,
    thoughtLogsPerDay: 2 / 7,
    textLength: 150,
  };

  expect(await mapParts(createJournalLoaders(shape), (part) => part.length)).toEqual([469]);
});

it('ends the parts of an ordinary journal between months', async () => {
  const monthsOfParts = await mapParts(createJournalLoaders(TEN_YEARS), (part) => [
    ...new Set(part.map(({ day }) => getMonth(day))),
  ]);

  expect(monthsOfParts.length).toBeGreaterThan(1);
  expect(new Set(monthsOfParts.flat()).size).toBe(monthsOfParts.flat().length);
});

it('reads at most one page of each list ahead of the current part', async () => {
  let loadedCount = 0;
  let consumedCount = 0;
  const countEntries =
    (loadPage: PageLoader): PageLoader =>
    async (cursor) => {
      const page = await loadPage(cursor);
      loadedCount += page.items.length;
      return page;
    };
  const [loadCheckIns, loadThoughtLogs] = createJournalLoaders(TEN_YEARS);

  const readAheadCounts = await mapParts(
    [countEntries(loadCheckIns), countEntries(loadThoughtLogs)],
    (part) => loadedCount - (consumedCount += part.length),
  );

  expect(Math.max(...readAheadCounts)).toBeLessThanOrEqual(200);
});

it.each<[string, JournalShape]>([
  ['ten years of daily entries', TEN_YEARS],
  ['ten years of check-ins alone', { ...TEN_YEARS, thoughtLogCount: 0, textLength: 1 }],
  [
    '200 logs of maximum length on one day',
    { checkInCount: 1, thoughtLogCount: 200, thoughtLogsPerDay: 200, textLength: 2000 },
  ],
])('builds no document above 1.2 million characters from %s', async (_name, shape) => {
  initializeTranslations();
  const translator = { t, language: 'en', formatDate: String, getIntensityName: String };

  const lengths = await mapParts(
    createJournalLoaders(shape),
    (part) => buildJournalDocument(part, translator).length,
  );

  expect(Math.max(...lengths)).toBeLessThan(1_200_000);
});
