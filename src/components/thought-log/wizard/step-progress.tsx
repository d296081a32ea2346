import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_MARKER_SIZE = 26;
const MIN_MARKER_GAP = 8;

interface StepProgressProps {
  /** From 1 to `stepCount`. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const markerSize = Math.min(MAX_MARKER_SIZE, Math.floor(rowWidth / stepCount) - MIN_MARKER_GAP);
  // The library centres each marker in a cell. This margin aligns the outer ones with the page.
  const cellWidth = (rowWidth - markerSize) / (stepCount - 1);
  const marginHorizontal = (markerSize - cellWidth) / 2;

  // The library copies this object into state whenever its identity changes.
  const customStyles = useMemo(
    () => ({
      stepIndicatorSize: markerSize,
      currentStepIndicatorSize: markerSize,
      separatorStrokeWidth: 2,
      currentStepStrokeWidth: 2,
      stepStrokeCurrentColor: theme.primary,
      separatorFinishedColor: theme.primary,
      separatorUnFinishedColor: theme.border,
      stepIndicatorFinishedColor: theme.primary,
      stepIndicatorCurrentColor: theme.surface,
      stepIndicatorUnFinishedColor: theme.surfaceMuted,
    }),
    [markerSize, theme],
  );

  return (
    <View style={styles.row}>
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={{ marginHorizontal }}
      >
        {/* The library recomputes its line and marker sizes only when the position changes. */}
        <StepIndicator
          key={`${stepCount}-${markerSize}`}
          stepCount={stepCount}
          currentPosition={step - 1}
          customStyles={customStyles}
          renderStepIndicator={({ position }) => <Marker step={position + 1} currentStep={step} />}
        />
      </View>
      {/* The library's markers are unlabelled buttons, so this layer takes their place. */}
      <View
        accessible
        role="progressbar"
        aria-label={t('thoughts.wizard.progress', { step, stepCount })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={step}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function Marker({ step, currentStep }: { step: number; currentStep: number }): ReactNode {
  if (step < currentStep) return <Icon name="checkmark" size={15} color="onPrimary" />;
  return (
    <Text
      variant="captionBold"
      color={step === currentStep ? 'primary' : 'textSecondary'}
      allowFontScaling={false}
    >
      {step}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', marginBottom: SPACING.sm },
});
