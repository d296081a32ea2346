import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { createEmptyThoughtLogFields } from '@/domain/thought-log';
import { FIRST_STEP, hasAnswers } from '@/domain/thought-log-wizard';
import { useAdapters } from '@/hooks/use-adapters';
import { useDraftAutosave } from '@/hooks/use-draft-autosave';
import { useDraftSummary } from '@/hooks/use-draft-summary';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useThoughtWizard } from '@/hooks/use-thought-wizard';
import { saveThoughtLog } from '@/store/outbox';
import {
  discardThoughtDraft,
  saveThoughtDraft,
  selectThoughtDraft,
  type ThoughtDraft,
} from '@/store/thought-draft';

import { DiscardDraftDialog } from '../discard-draft-dialog';
import { WizardScreen } from './wizard-screen';

/** Resumes the draft if there is one. `onRestart` must remount it, after the draft is discarded. */
export function CreateWizard({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { cipher } = useAdapters();
  const storedDraft = useAppSelector(selectThoughtDraft);
  const [resumedDraft] = useState(storedDraft);
  const [id] = useState(() => resumedDraft?.id ?? cipher.generateUuid());
  const [initialFields] = useState(() => resumedDraft?.fields ?? createEmptyThoughtLogFields());
  const wizard = useThoughtWizard({
    initialFields,
    initialStep: resumedDraft?.step,
    onSave: (fields) => dispatch(saveThoughtLog({ id, fields })),
  });
  const { step, fields } = wizard;
  const { hasFailed } = useDraftAutosave({
    content: step === FIRST_STEP && !hasAnswers(fields) ? null : { id, step, fields },
    saveDraft: saveThoughtDraft,
    discardDraft: discardThoughtDraft,
  });

  return (
    <WizardScreen
      wizard={wizard}
      hasUnsavedChanges={hasFailed}
      draftStatus={storedDraft && !hasFailed ? t('thoughts.draft.saved') : undefined}
      onSaved={() => router.dismissTo('/thoughts')}
    >
      {hasFailed && wizard.saveStatus !== 'failed' && (
        <Notice tone="error" message={t('thoughts.draft.saveFailed')} />
      )}
      {resumedDraft?.step === step && (
        <ResumedDraftNotice draft={resumedDraft} onDiscarded={onRestart} />
      )}
    </WizardScreen>
  );
}

interface ResumedDraftNoticeProps {
  draft: ThoughtDraft;
  onDiscarded: () => void;
}

/** "New thought log" also opens the draft, so this explains the text and offers a fresh start. */
function ResumedDraftNotice({ draft, onDiscarded }: ResumedDraftNoticeProps): ReactNode {
  const { t } = useTranslation();
  const summary = useDraftSummary(draft);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="neutral"
        icon="document-text-outline"
        title={t('thoughts.draft.resumed')}
        message={summary}
      >
        <Button
          variant="surface"
          size="compact"
          label={t('thoughts.draft.restart')}
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      {isConfirming && (
        <DiscardDraftDialog
          kind="draft"
          id={draft.id}
          onDiscarded={onDiscarded}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
