import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';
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
        aria-live="polite"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={[styles.title, width < MIN_FULL_SIZE_WIDTH && styles.narrowTitle]}
      >
        {formatDate(month, 'monthYear')}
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
