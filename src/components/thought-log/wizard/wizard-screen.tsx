import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ClientHeader } from '@/components/help/client-header';
import { LeaveDialog } from '@/components/ui/leave-dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { BackButton } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { countSteps, FIRST_STEP } from '@/domain/thought-log-wizard';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';
import { useToast } from '@/hooks/use-toast';
import { playSaveHaptic } from '@/services/haptics';

import { RevealContext } from './error-anchor';
import { StepContent } from './step-content';
import { StepProgress } from './step-progress';
import { WizardFooter } from './wizard-footer';

interface WizardScreenProps {
  wizard: ThoughtWizard;
  /** Whether closing the wizard would lose text. */
  hasUnsavedChanges: boolean;
  onSaved: () => void;
  /** Called when the user leaves and drops the unsaved changes. */
  onDiscard?: () => void;
  draftStatus?: string;
  /** Shown between the progress and the question. */
  children?: ReactNode;
}

/** The wizard's page, shared by a new log and an edit. */
export function WizardScreen({
  wizard,
  hasUnsavedChanges,
  onSaved,
  onDiscard,
  draftStatus,
  children,
}: WizardScreenProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const { step, saveStatus } = wizard;
  const isSaved = saveStatus === 'saved';
  const hasSaveFailed = saveStatus === 'failed';

  useHardwareBack(step > FIRST_STEP ? wizard.goBack : null);

  // A layout effect, so that it precedes the scroll to an error on the new step.
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step, hasSaveFailed]);

  function revealContent(bottom: number): void {
    scrollRef.current?.scrollTo({ y: Math.max(bottom + SPACING.lg - viewportHeight.current, 0) });
  }

  const finishWizard = useEffectEvent(() => {
    playSaveHaptic();
    showToast(t('thoughts.wizard.saved'));
    onSaved();
  });
  // In an effect, so that `LeaveDialog` has stopped guarding the screen by then.
  useEffect(() => {
    if (isSaved) finishWizard();
  }, [isSaved]);

  return (
    <Screen
      header={<ClientHeader leading={<BackButton kind="close" />} />}
      footer={<WizardFooter wizard={wizard} />}
      scrollRef={scrollRef}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
    >
      <StepProgress step={step} stepCount={countSteps(wizard.fields)} />
      {hasSaveFailed && <Notice tone="error" message={t('thoughts.wizard.saveFailed')} />}
      {children}
      <RevealContext value={revealContent}>
        <StepContent key={step} wizard={wizard} draftStatus={draftStatus} />
      </RevealContext>
      <LeaveDialog hasUnsavedChanges={hasUnsavedChanges && !isSaved} onDiscard={onDiscard} />
    </Screen>
  );
}
