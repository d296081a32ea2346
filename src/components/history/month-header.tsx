import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateFormat } from '@/hooks/use-date-format';
import type { MonthSelection } from '@/hooks/use-month-selection';

/** "Fevereiro" must fit between the arrows on the narrowest phone. */
const MAX_TITLE_SCALE = 1.5;
/** In a narrower window, "Novembro de 2026" would wrap at the heading's full size. */
const MIN_FULL_SIZE_WIDTH = 350;

export function MonthHeader({ month, isCurrentMonth, shiftMonth }: MonthSelection): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { width } = useWindowDimensions();
  const title = formatDate(month, 'monthYear');
  // Focus stays on the arrow, and iOS has no live regions, so a change of month is announced.
  const [firstMonth, setFirstMonth] = useState<string | null>(month);
  if (firstMonth && firstMonth !== month) setFirstMonth(null);
  useAnnouncement(firstMonth ? undefined : title);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        size={22}
        label={t('history.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <Heading
        variant="heading"
        centered
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={[styles.title, width < MIN_FULL_SIZE_WIDTH && styles.narrowTitle]}
      >
        {title}
      </Heading>
      <IconButton
        icon="chevron-forward"
        size={22}
        label={t('history.nextMonth')}
        disabled={isCurrentMonth}
        onPress={() => shiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  title: { flex: 1 },
  narrowTitle: { fontSize: 18 },
});
