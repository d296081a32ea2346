import { useTranslation } from 'react-i18next';

import type { EmotionRating } from '@/types/api';

import { useDateFormat } from './use-date-format';
import { useIntensityName } from './use-intensity-name';

/** What a screen reader says for a day drawn as a glyph: its date, emotion and intensity. */
export function useDayDescription(): (day: string, checkIn: EmotionRating | undefined) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const getIntensityName = useIntensityName();

  return (day, checkIn) => {
    const date = formatDate(day, 'weekdayDayMonth');
    if (!checkIn) return t('history.cell.noCheckIn', { date });
    const { emotion, intensity } = checkIn;
    return t('history.cell.checkIn', {
      date,
      emotion: t(`emotions.names.${emotion}`),
      intensity: t('emotions.intensityValue', { name: getIntensityName(intensity), intensity }),
    });
  };
}
