import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useDraftSummary } from '@/hooks/use-draft-summary';
import { useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { selectEditDrafts } from '@/store/edit-drafts';
import { selectThoughtDraft, type ThoughtDraft } from '@/store/thought-draft';

import { DiscardDraftDialog, type DraftKind } from './discard-draft-dialog';

/** Reads the drafts itself, so that typing in the wizard does not render the list beneath it. */
export function DraftCards(): ReactNode {
  const draft = useAppSelector(selectThoughtDraft);
  const editDrafts = useAppSelector(selectEditDrafts);
  return (
    <>
      {draft && <DraftCard kind="draft" draft={draft} />}
      {editDrafts.map((editDraft) => (
        <DraftCard key={editDraft.id} kind="editDraft" draft={editDraft} />
      ))}
    </>
  );
}

function DraftCard({ kind, draft }: { kind: DraftKind; draft: ThoughtDraft }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const summary = useDraftSummary(draft);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card background="primaryContainer" style={styles.card}>
      <Touchable
        role="button"
        onPress={() =>
          router.navigate(kind === 'draft' ? '/thought-log/new' : `/thought-log/${draft.id}/edit`)
        }
        style={styles.resume}
      >
        <Icon name="document-text-outline" color="primary" />
        <View style={styles.labels}>
          <Text variant="bodyBold">{t(`thoughts.${kind}.resume`)}</Text>
          <Text variant="small" color="textSecondary">
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color="textSecondary"
        label={t(`thoughts.${kind}.discard`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardDraftDialog
          kind={kind}
          id={draft.id}
          onDiscarded={() => showToast(t(`thoughts.${kind}.discarded`))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: 6,
    marginBottom: SPACING.md,
  },
  resume: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.card,
    paddingVertical: SPACING.lg,
  },
  labels: { flex: 1 },
});
