import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import type { EmotionRating } from '@/types/api';

import { EmotionGlyph } from './emotion-glyph';

export function EmotionBadge({ emotion, intensity }: EmotionRating): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Pill backgroundColor={theme.emotions[emotion].fills[0]}>
      <EmotionGlyph emotion={emotion} size={16} />
      <Text variant="captionBold">{`${t(`emotions.names.${emotion}`)} ${intensity}`}</Text>
    </Pill>
  );
}
