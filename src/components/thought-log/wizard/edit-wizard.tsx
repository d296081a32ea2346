import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getThoughtLogFields, type ThoughtLogContent } from '@/domain/thought-log';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { useThoughtWizard } from '@/hooks/use-thought-wizard';
import { saveThoughtLog } from '@/store/outbox';

import { WizardScreen } from './wizard-screen';

/** Edits `thoughtLog` in memory only, so the draft of a new log stays as it is. */
export function EditWizard({ thoughtLog }: { thoughtLog: ThoughtLogContent }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack('/thoughts');
  const wizard = useThoughtWizard({
    initialFields: getThoughtLogFields(thoughtLog),
    savedOccurredAt: thoughtLog.occurredAt,
    onSave: async (fields, isDirty) => {
      // An unchanged copy would win over a newer edit from another phone.
      if (isDirty) await dispatch(saveThoughtLog({ id: thoughtLog.id, fields }));
    },
  });

  return (
    <WizardScreen wizard={wizard} hasUnsavedChanges={wizard.isDirty} onSaved={goBack}>
      <View style={styles.row}>
        <Text variant="small" color="textSecondary">
          {t('thoughts.wizard.editing')}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          icon="checkmark"
          label={t('thoughts.wizard.saveChanges')}
          disabled={!wizard.isDirty || wizard.saveStatus === 'saved'}
          busy={wizard.saveStatus === 'saving'}
          onPress={wizard.save}
          style={styles.button}
        />
      </View>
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
