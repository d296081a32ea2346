/** The markup of one entry, and of the glyphs that entries refer to. */
import type { TFunction } from 'i18next';

import { FIXED_COLORS, LIGHT_PALETTE } from '@/constants/colors';
import { EMOTION_GLYPHS } from '@/constants/glyphs';
import { getClockTime } from '@/domain/days';
import { EMOTIONS } from '@/domain/emotions';
import { computeWeight, type JournalEntry } from '@/domain/journal-parts';
import type { CheckIn, Emotion, EmotionRating, ThoughtLog } from '@/types/api';

import { createHtml, type Html } from './html';

/** The app's language, as the screens use it. */
export interface Translator {
  t: TFunction;
  language: string;
  formatDate: (day: string, format: 'weekdayDay' | 'dayMonthYear' | 'monthYear') => string;
  getIntensityName: (intensity: number) => string;
}

const FIELDS_BEFORE_EMOTIONS = ['situation', 'automaticThought'] as const;
const FIELDS_AFTER_EMOTIONS = [
  'bodyReactions',
  'behaviour',
  'evidenceFor',
  'evidenceAgainst',
  'alternativeReading',
] as const;

/** About half a page. Keeping anything longer on one page would leave a large gap before it. */
const MAX_UNBROKEN_WEIGHT = 2000;

export function getBreakClass(entries: JournalEntry[]): string {
  const weight = entries.reduce((total, entry) => total + computeWeight(entry), 0);
  return weight <= MAX_UNBROKEN_WEIGHT ? 'unbroken' : '';
}

export function renderGlyphDefinitions(): Html {
  const symbols = EMOTIONS.map(
    (emotion) => createHtml`<symbol id="${emotion}" viewBox="0 0 100 100">
      <path d="${EMOTION_GLYPHS[emotion].body}" fill="${LIGHT_PALETTE.emotions[emotion].base}"/>
      <path d="${EMOTION_GLYPHS[emotion].face}" fill="none" stroke="${FIXED_COLORS.ink}"
        stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/></symbol>`,
  );
  return createHtml`<svg display="none">${symbols}</svg>`;
}

export function renderEmotion(emotion: Emotion, { t }: Translator): Html {
  const name = t(`emotions.names.${emotion}`);
  return createHtml`<svg aria-hidden="true"><use href="#${emotion}"/></svg><b>${name}</b>`;
}

function renderRating({ emotion, intensity }: EmotionRating, translator: Translator): Html {
  const name = translator.getIntensityName(intensity);
  const value = translator.t('emotions.intensityValue', { name, intensity });
  return createHtml`<span class="rating">${renderEmotion(emotion, translator)} <span class="secondary">${value}</span></span> `;
}

export function renderCheckIn(checkIn: CheckIn, translator: Translator): Html {
  return createHtml`<article class="check-in">
<span class="time secondary">${getClockTime(checkIn.updatedAt)}</span>
<p>${renderRating(checkIn, translator)}</p>
${checkIn.note !== null && createHtml`<p class="text">${checkIn.note}</p>`}</article>`;
}

export function renderThoughtLog(log: ThoughtLog, translator: Translator): Html {
  const { t } = translator;

  function renderField(label: string, value: Html): Html {
    return createHtml`<div class="field"><dt class="secondary">${label}</dt>${value}</div>`;
  }

  function renderText(
    name: (typeof FIELDS_BEFORE_EMOTIONS | typeof FIELDS_AFTER_EMOTIONS)[number],
  ): Html | null {
    if (!log[name]) return null;
    return renderField(
      t(`thoughts.fields.${name}`),
      createHtml`<dd class="text">${log[name]}</dd>`,
    );
  }

  const ratings = log.emotions.map((rating) => renderRating(rating, translator));
  const flag =
    log.flaggedForSession &&
    createHtml`<b class="flag">${t('thoughts.fields.flaggedForSession')}</b>`;
  return createHtml`<article class="thought-log ${getBreakClass([log])}">
<span class="time secondary">${getClockTime(log.occurredAt)}</span>
<p><b>${t('dataExport.document.thoughtLog')}</b>${flag}</p>
<dl>${[
    FIELDS_BEFORE_EMOTIONS.map(renderText),
    renderField(t('thoughts.fields.emotions'), createHtml`<dd>${ratings}</dd>`),
    FIELDS_AFTER_EMOTIONS.map(renderText),
  ]}</dl></article>`;
}
