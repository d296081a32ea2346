/** Journals of any size, generated one page at a time so that they occupy no memory. */
import { addDays } from '@/domain/days';
import type { JournalEntry, PageLoader } from '@/domain/journal-parts';

const LAST_DAY = '2027-01-21';
const PAGE_SIZE = 100;
const EMOTIONS = ['joy', 'anxiety', 'sadness', 'joy', 'anger', 'indifference', 'anxiety'] as const;
const SENTENCE = 'Senti o coração acelerar antes da reunião, mas consegui respirar. ';

export interface JournalShape {
  checkInCount: number;
  thoughtLogCount: number;
  thoughtLogsPerDay: number;
  /** Of each thought log field. A note has at most 500 characters of it. */
  textLength: number;
}

function createText(length: number) {
  return SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length);
}

function createEntryFields(id: string, index: number, daysAgo: number) {
  const day = addDays(LAST_DAY, -daysAgo);
  const timestamp = `${day}T21:04:00.000-03:00`;
  return {
    fields: { id, day, createdAt: timestamp, updatedAt: timestamp },
    rating: { emotion: EMOTIONS[index % EMOTIONS.length] ?? 'joy', intensity: 1 + (index % 5) },
  };
}

function createLoader(count: number, createEntry: (index: number) => JournalEntry): PageLoader {
  return async (cursor) => {
    const start = Number(cursor ?? 0);
    const end = Math.min(count, start + PAGE_SIZE);
    return {
      items: Array.from({ length: end - start }, (_, offset) => createEntry(start + offset)),
      nextCursor: end < count ? String(end) : null,
    };
  };
}

export function createJournalLoaders(shape: JournalShape): [PageLoader, PageLoader] {
  return [
    createLoader(shape.checkInCount, (index) => {
      const { fields, rating } = createEntryFields(`check-in-${index}`, index, index);
      return { ...fields, ...rating, note: createText(Math.min(500, shape.textLength)) };
    }),
    createLoader(shape.thoughtLogCount, (index) => {
      const daysAgo = Math.floor(index / shape.thoughtLogsPerDay);
      const { fields, rating } = createEntryFields(`log-${index}`, index, daysAgo);
      return {
        ...fields,
        occurredAt: fields.updatedAt,
        situation: createText(shape.textLength),
        automaticThought: createText(shape.textLength),
        emotions: [rating],
        bodyReactions: createText(shape.textLength),
        behaviour: createText(shape.textLength),
        restructured: true,
        evidenceFor: createText(shape.textLength),
        evidenceAgainst: createText(shape.textLength),
        alternativeReading: createText(shape.textLength),
        flaggedForSession: index % 4 === 0,
      };
    }),
  ];
}
