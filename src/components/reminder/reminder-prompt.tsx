import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useReminderControls } from '@/hooks/use-reminder';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { reminderDecided, selectIsOfferVisible, selectReminderStatus } from '@/store/reminder';

import { PermissionNotice } from './permission-notice';
import { ReminderTimePicker } from './reminder-time-picker';

/** What Today says about the reminder: its one offer, or that it stopped arriving. */
export function ReminderPrompt(): ReactNode {
  const isOfferVisible = useAppSelector(selectIsOfferVisible);
  const isPaused = useAppSelector(selectReminderStatus) === 'paused';
  if (isOfferVisible) return <ReminderOffer />;
  return isPaused && <PermissionNotice />;
}

function ReminderOffer(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { time, isBusy, errorMessage, turnOn } = useReminderControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar icon="notifications-outline" />
        <View style={styles.labels}>
          <Heading variant="bodyBold">{t('reminder.offer.title')}</Heading>
          <Text variant="small" color="textSecondary">
            {t('reminder.offer.message')}
          </Text>
        </View>
      </View>
      <PermissionNotice />
      <FieldError message={errorMessage} />
      <View>
        <Button
          variant="secondary"
          label={t('reminder.offer.accept', { time })}
          busy={isBusy}
          onPress={() => turnOn(time)}
        />
        <View style={styles.alternatives}>
          <Button
            variant="text"
            size="compact"
            label={t('reminder.offer.changeTime')}
            onPress={() => setIsPickerOpen(true)}
          />
          <Button
            variant="text"
            size="compact"
            label={t('reminder.offer.decline')}
            onPress={() => dispatch(reminderDecided())}
          />
        </View>
      </View>
      {isPickerOpen && (
        <ReminderTimePicker time={time} onConfirm={turnOn} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
