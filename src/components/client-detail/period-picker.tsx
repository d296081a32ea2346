import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export const DAY_COUNTS = [7, 14, 30] as const;

interface PeriodPickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function PeriodPicker({ dayCount, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t('clientDetail.summary.period')} style={styles.options}>
      {DAY_COUNTS.map((option) => {
        const isChecked = option === dayCount;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={t('clientDetail.summary.periodOption', { dayCount: option })}
            aria-checked={isChecked}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View
              style={[
                styles.face,
                { backgroundColor: theme[isChecked ? 'primary' : 'surfaceMuted'] },
              ]}
            >
              <Text variant="smallBold" color={isChecked ? 'onPrimary' : 'textSecondary'} centered>
                {option}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', marginHorizontal: -3 },
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  face: { paddingHorizontal: SPACING.sm, paddingVertical: 5, borderRadius: RADIUS.pill },
});
