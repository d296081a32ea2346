import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { ClientHeader } from '@/components/help/client-header';
import { SharingNote } from '@/components/journal/sharing-note';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { LeaveDialog } from '@/components/ui/leave-dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { BackButton } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCheckInForm } from '@/hooks/use-check-in-form';
import { useDateFormat } from '@/hooks/use-date-format';
import { useGoBack } from '@/hooks/use-go-back';
import { useToast } from '@/hooks/use-toast';
import { playSaveHaptic } from '@/services/haptics';
import type { Emotion } from '@/types/api';

import { CheckInInputs } from './check-in-inputs';
import { EmotionHero } from './emotion-hero';

/** Confirms the save and closes the form, one render after the leave guard was lifted. */
function useCloseAfterSave(isSaved: boolean): void {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const showToast = useToast();

  const closeForm = useEffectEvent(() => {
    playSaveHaptic();
    showToast(t('checkIn.form.saved'));
    // A reminder can open the form over another one, which must stay open.
    if (navigation.getState()?.routes.at(-2)?.name === '(tabs)') router.dismissTo('/today');
    else goBack();
  });
  useEffect(() => {
    if (isSaved) closeForm();
  }, [isSaved]);
}

export function CheckInForm({ tappedEmotion }: { tappedEmotion: Emotion | null }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const scrollRef = useRef<ScrollView>(null);
  const { form, fields, today, restoredDraftDay, isSaved, ...state } =
    useCheckInForm(tappedEmotion);
  const date = formatDate(today, 'dayMonth');
  const newDayMessage = state.hasDayChanged ? t('checkIn.form.newDay', { date }) : undefined;
  useAnnouncement(newDayMessage);
  useCloseAfterSave(isSaved);

  return (
    <Screen
      header={<ClientHeader leading={<BackButton kind="close" />} />}
      scrollRef={scrollRef}
      contentContainerStyle={styles.content}
      footer={
        <>
          <FieldError message={state.error ? t('checkIn.form.saveFailed') : undefined} />
          <Button
            label={state.hasDayChanged ? t('checkIn.form.saveFor', { date }) : t('common.save')}
            busy={state.isSubmitting || isSaved}
            onPress={state.submit}
          />
        </>
      }
    >
      <EmotionHero emotion={fields.emotion} intensity={fields.intensity} day={today} />
      {newDayMessage && <Notice tone="warning" icon="moon-outline" message={newDayMessage} />}
      {restoredDraftDay && !newDayMessage && (
        <Notice
          icon="document-text-outline"
          message={
            restoredDraftDay === today
              ? t('checkIn.form.draftRestored')
              : t('checkIn.form.draftRestoredEarlier', {
                  date: formatDate(restoredDraftDay, 'dayMonth'),
                })
          }
        />
      )}
      <CheckInInputs
        control={form.control}
        onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
      />
      <SharingNote />
      <LeaveDialog hasUnsavedChanges={state.hasUnsavedChanges} onDiscard={state.discardDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 },
});
