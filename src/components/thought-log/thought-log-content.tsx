import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionBadge } from '@/components/emotion/emotion-badge';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Heading, Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { getClockTime } from '@/domain/days';
import { useDayLabel } from '@/hooks/use-day-label';
import type { ThoughtLog } from '@/types/api';

import { SessionBadge } from './session-badge';

/** Longer text is hard to read in the heading typeface. */
const MAX_TITLE_LENGTH = 90;
const MAX_KEY_SENTENCE_LENGTH = 220;

type AnswerField =
  | 'situation'
  | 'automaticThought'
  | 'bodyReactions'
  | 'behaviour'
  | 'evidenceFor'
  | 'evidenceAgainst'
  | 'alternativeReading';

const KEY_SENTENCE_FIELDS: AnswerField[] = ['automaticThought', 'alternativeReading'];

interface ThoughtLogContentProps {
  log: Omit<ThoughtLog, 'id' | 'createdAt' | 'updatedAt'>;
  /** The client's current day, whoever is reading. */
  today: string;
  badge?: ReactNode;
  /** Shown between the title and the answers. */
  notice?: ReactNode;
}

/** A whole thought log, read-only, as the children of a `Screen`. */
export function ThoughtLogContent({
  log,
  today,
  badge,
  notice,
}: ThoughtLogContentProps): ReactNode {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel(today);
  const isSituationTitle =
    log.situation.length <= MAX_TITLE_LENGTH && !log.situation.trim().includes('\n');
  const eventFields: AnswerField[] = ['automaticThought', 'bodyReactions', 'behaviour'];

  return (
    <>
      <View style={styles.header}>
        <Text variant="smallBold" color="textSecondary">
          {`${getDayLabel(log.day, 'weekdayDayMonth')} · ${getClockTime(log.occurredAt)}`}
        </Text>
        <Heading style={styles.title}>
          {isSituationTitle ? log.situation.trim() : t('thoughts.detail.title')}
        </Heading>
        <View style={styles.badges}>
          {log.emotions.map((rating) => (
            <EmotionBadge key={rating.emotion} {...rating} />
          ))}
          {log.flaggedForSession && <SessionBadge />}
          {badge}
        </View>
      </View>
      {notice}
      <AnswerCard
        log={log}
        fields={isSituationTitle ? eventFields : ['situation', ...eventFields]}
      />
      <AnswerCard log={log} fields={['evidenceFor', 'evidenceAgainst']} />
      <AnswerCard log={log} fields={['alternativeReading']} isHighlighted />
    </>
  );
}

interface AnswerCardProps {
  log: Pick<ThoughtLog, AnswerField>;
  fields: AnswerField[];
  isHighlighted?: boolean;
}

/** Leaves out unanswered fields, and the card itself when none is answered. */
function AnswerCard({ log, fields, isHighlighted = false }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const answers = fields
    .map((field) => ({ field, text: log[field]?.trim() ?? '' }))
    .filter(({ text }) => text !== '');
  if (answers.length === 0) return null;

  return (
    <Card background={isHighlighted ? 'primaryContainer' : 'surface'}>
      {answers.map(({ field, text }, index) => {
        const isKeySentence =
          KEY_SENTENCE_FIELDS.includes(field) && text.length <= MAX_KEY_SENTENCE_LENGTH;
        return (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <View style={styles.answer}>
              <Heading variant="smallBold" color={isHighlighted ? 'primary' : 'textSecondary'}>
                {t(`thoughts.fields.${field}`)}
              </Heading>
              <Text selectable variant={isKeySentence ? 'heading' : 'body'}>
                {text}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

export function ThoughtLogContentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={168} />
      <SkeletonBlock width="82%" height={26} />
      <SkeletonBlock width={96} height={24} radius={RADIUS.pill} />
      <Card>
        {[0, 1, 2].map((index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <SkeletonBlock width={112} />
            <SkeletonBlock width="88%" height={18} />
          </Fragment>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  title: { fontSize: 26, lineHeight: 32 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  answer: { gap: 2 },
});
