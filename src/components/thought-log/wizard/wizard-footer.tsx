import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import {
  FIRST_STEP,
  getStepField,
  GO_FURTHER_STEP,
  hasRestructuringText,
  LAST_STEP,
} from '@/domain/thought-log-wizard';
import { useTheme } from '@/hooks/use-theme';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';

import { EmotionsError } from './emotions-answer';

/** In a narrower window, at font scale 1, Back is an arrow: a second row would hide the caret. */
const MIN_WIDTH_FOR_BACK_LABEL = 340;

export function WizardFooter({ wizard }: { wizard: ThoughtWizard }): ReactNode {
  const { t } = useTranslation();
  const { step } = wizard;
  const isBusy = wizard.saveStatus === 'saving' || wizard.saveStatus === 'saved';

  function getMainAction(): ButtonProps {
    if (step === LAST_STEP) return { label: t('common.save'), onPress: wizard.save, busy: isBusy };
    return step === GO_FURTHER_STEP
      ? { label: t('thoughts.wizard.yes'), onPress: wizard.goFurther, disabled: isBusy }
      : { label: t('common.next'), onPress: wizard.goNext, disabled: isBusy };
  }

  return (
    <>
      {getStepField(step) === 'emotions' && <EmotionsError wizard={wizard} />}
      {/* Above the main button, so that one tap too many on Next cannot save the log. */}
      {step === GO_FURTHER_STEP && <StopButton wizard={wizard} isBusy={isBusy} />}
      <View style={styles.row}>
        {step > FIRST_STEP && <StepBackButton onPress={wizard.goBack} disabled={isBusy} />}
        <Button {...getMainAction()} style={styles.mainButton} />
      </View>
    </>
  );
}

function StepBackButton(props: Pick<ButtonProps, 'onPress' | 'disabled'>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const label = t('common.back');
  if (width / fontScale >= MIN_WIDTH_FOR_BACK_LABEL) {
    return <Button variant="secondary" label={label} style={styles.backButton} {...props} />;
  }
  return (
    <IconButton
      icon="arrow-back"
      label={label}
      color="primary"
      style={[styles.backArrow, { backgroundColor: theme.primaryContainer }]}
      {...props}
    />
  );
}

/** The "No" of "Go further?". It asks first when it would remove restructuring answers. */
function StopButton({ wizard, isBusy }: { wizard: ThoughtWizard; isBusy: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestStop(): void {
    if (hasRestructuringText(wizard.fields)) setIsConfirming(true);
    else wizard.saveWithoutRestructuring();
  }

  function confirmStop(): void {
    setIsConfirming(false);
    wizard.saveWithoutRestructuring();
  }

  return (
    <>
      <Button
        variant="surface"
        icon="checkmark"
        label={t('thoughts.wizard.no')}
        busy={isBusy}
        onPress={requestStop}
      />
      {isConfirming && (
        <Dialog
          title={t('thoughts.dropAnswers.title')}
          message={t('thoughts.dropAnswers.message')}
          actions={[
            { label: t('thoughts.dropAnswers.keep'), onPress: wizard.goFurther },
            {
              label: t('thoughts.dropAnswers.confirm'),
              variant: 'dangerText',
              onPress: confirmStop,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  mainButton: { flex: 1 },
  backButton: { minWidth: 110 },
  backArrow: { width: SIZES.button, height: 'auto', borderRadius: RADIUS.button },
});
