/** Lays a part of the journal out as a self-contained HTML document, oldest day first. */
import { LIGHT_PALETTE } from '@/constants/colors';
import { LOGO_PATH } from '@/constants/glyphs';
import { compareTimestamps, getMonth, getToday } from '@/domain/days';
import { computeDistribution } from '@/domain/distribution';
import { isCheckIn, type JournalEntry } from '@/domain/journal-parts';

import {
  getBreakClass,
  renderCheckIn,
  renderEmotion,
  renderGlyphDefinitions,
  renderThoughtLog,
  type Translator,
} from './entries';
import { createHtml, type Html } from './html';
import { STYLE_SHEET } from './styles';

export type { Translator };

function getEntryTime(entry: JournalEntry): string {
  return isCheckIn(entry) ? entry.updatedAt : entry.occurredAt;
}

function compareEntries(first: JournalEntry, second: JournalEntry): number {
  if (first.day !== second.day) return first.day < second.day ? -1 : 1;
  return compareTimestamps(getEntryTime(first), getEntryTime(second));
}

function groupEntries(
  entries: JournalEntry[],
  getKey: (day: string) => string,
): [string, JournalEntry[]][] {
  const groups = new Map<string, JournalEntry[]>();
  for (const entry of entries) {
    const group = groups.get(getKey(entry.day)) ?? [];
    group.push(entry);
    groups.set(getKey(entry.day), group);
  }
  return [...groups];
}

/** The days that `entries` span, or null when there are none. */
export function describePeriod(entries: JournalEntry[], translator: Translator): string | null {
  const days = entries.map(({ day }) => day).sort();
  const [firstDay, lastDay] = [days[0], days.at(-1)].map(
    (day) => day && translator.formatDate(day, 'dayMonthYear'),
  );
  if (!firstDay || firstDay === lastDay) return firstDay ?? null;
  return translator.t('dataExport.document.period', { firstDay, lastDay });
}

function describeCounts(entries: JournalEntry[], { t }: Translator): string {
  const checkInCount = entries.filter(isCheckIn).length;
  return [
    t('dataExport.document.checkInCount', { count: checkInCount }),
    t('dataExport.document.thoughtLogCount', { count: entries.length - checkInCount }),
  ].join(' · ');
}

function renderDistribution(entries: JournalEntry[], translator: Translator): Html | null {
  const shares = computeDistribution(entries.filter(isCheckIn)).filter(({ count }) => count > 0);
  if (shares.length === 0) return null;
  const segments = shares.map(
    ({ emotion, count }) =>
      createHtml`<span style="flex: ${count}; background: ${LIGHT_PALETTE.emotions[emotion].base}"></span>`,
  );
  const legend = shares.map(
    ({ emotion, percentage }) =>
      createHtml`<span class="share">${renderEmotion(emotion, translator)} ${percentage}%</span> `,
  );
  return createHtml`<div class="bar">${segments}</div><p>${legend}</p>`;
}

function renderDay(day: string, entries: JournalEntry[], translator: Translator): Html {
  const articles = entries.map((entry) =>
    isCheckIn(entry) ? renderCheckIn(entry, translator) : renderThoughtLog(entry, translator),
  );
  return createHtml`<section class="day ${getBreakClass(entries)}"><h3>${translator.formatDate(day, 'weekdayDay')}</h3>${articles}</section>`;
}

function renderMonth(month: string, entries: JournalEntry[], translator: Translator): Html {
  const days = groupEntries(entries, (day) => day);
  return createHtml`<section class="month"><header>
<h2>${translator.formatDate(month, 'monthYear')}</h2>
<p class="secondary">${describeCounts(entries, translator)}</p>
${renderDistribution(entries, translator)}</header>
${days.map(([day, dayEntries]) => renderDay(day, dayEntries, translator))}</section>`;
}

function renderCover(entries: JournalEntry[], translator: Translator): Html {
  const { t, formatDate } = translator;
  const createdOn = t('dataExport.document.createdOn', {
    date: formatDate(getToday(), 'dayMonthYear'),
  });
  return createHtml`<header class="cover">
<p class="wordmark"><svg aria-hidden="true" viewBox="0 0 100 100">
<path d="${LOGO_PATH}" fill="${LIGHT_PALETTE.primary}"/>
<circle cx="50" cy="50" r="16" fill="${LIGHT_PALETTE.emotions.joy.base}"/></svg>
${t('common.appName')}</p>
<h1>${t('dataExport.document.title')}</h1>
<p><b>${describePeriod(entries, translator)}</b></p>
<p>${entries.length > 0 ? describeCounts(entries, translator) : t('dataExport.document.empty')}</p>
<p class="secondary">${createdOn}. ${t('dataExport.document.note')}</p></header>`;
}

export function buildJournalDocument(entries: JournalEntry[], translator: Translator): string {
  const months = groupEntries([...entries].sort(compareEntries), getMonth);
  return createHtml`<!doctype html><html lang="${translator.language}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${translator.t('common.appName')}</title>
<style>${STYLE_SHEET}</style></head><body>
${renderGlyphDefinitions()}
${renderCover(entries, translator)}
${months.map(([month, monthEntries]) => renderMonth(month, monthEntries, translator))}
</body></html>`.markup;
}
