import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ThoughtLogFields } from '@/domain/thought-log';
import { useDraftAutosave } from '@/hooks/use-draft-autosave';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { useThoughtWizard } from '@/hooks/use-thought-wizard';
import { discardEditDraft, saveEditDraft } from '@/store/edit-drafts';
import { saveThoughtLog } from '@/store/outbox';

import { WizardScreen } from './wizard-screen';

interface EditWizardProps {
  id: string;
  initialFields: ThoughtLogFields;
  /** The step of the draft that `initialFields` come from, if they do. */
  resumedStep?: number;
  savedOccurredAt: string | undefined;
}

/** Edits the log `id`. Unsaved changes go to a draft of their own, never to that of a new log. */
export function EditWizard({
  id,
  initialFields,
  resumedStep,
  savedOccurredAt,
}: EditWizardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack('/thoughts');
  const isResumed = resumedStep !== undefined;
  const wizard = useThoughtWizard({
    initialFields,
    initialStep: resumedStep,
    savedOccurredAt,
    onSave: async (fields, isDirty) => {
      // An unchanged copy would win over a newer edit from another phone.
      if (isDirty || isResumed) await dispatch(saveThoughtLog({ id, fields }));
    },
  });
  const { step, fields, saveStatus } = wizard;
  const hasUnsavedChanges = (wizard.isDirty || isResumed) && saveStatus !== 'saved';
  // A failed write needs no notice of its own: leaving asks first, and Save reports a full disk.
  useDraftAutosave({
    content: hasUnsavedChanges ? { id, step, fields } : null,
    saveDraft: saveEditDraft,
    discardDraft: () => discardEditDraft(id),
  });

  return (
    <WizardScreen
      wizard={wizard}
      hasUnsavedChanges={hasUnsavedChanges}
      onSaved={goBack}
      onDiscard={() => void dispatch(discardEditDraft(id)).catch(() => undefined)}
    >
      <View style={styles.row}>
        <Text variant="small" color="textSecondary">
          {t('thoughts.wizard.editing')}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          icon="checkmark"
          label={t('thoughts.wizard.saveChanges')}
          disabled={!hasUnsavedChanges}
          busy={saveStatus === 'saving'}
          onPress={wizard.save}
          style={styles.button}
        />
      </View>
      {step === resumedStep && (
        <Notice
          tone="neutral"
          icon="document-text-outline"
          message={t('thoughts.editDraft.resumed')}
        />
      )}
    </WizardScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
  },
  button: { maxWidth: '100%' },
});
