import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionPicker } from '@/components/emotion/emotion-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import type { Emotion } from '@/types/api';

interface CheckInPromptProps {
  isFirstCheckIn: boolean;
  onStart: (emotion?: Emotion) => void;
}

export function CheckInPrompt({ isFirstCheckIn, onStart }: CheckInPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.labels}>
        <Heading variant="heading">{t('checkIn.question')}</Heading>
        <Text variant="small" color="textSecondary">
          {t(isFirstCheckIn ? 'checkIn.today.firstHint' : 'checkIn.today.hint')}
        </Text>
      </View>
      <EmotionPicker label={t('checkIn.form.emotion')} chipRole="button" onPress={onStart} />
      <Button label={t('checkIn.today.start')} onPress={onStart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { gap: 2 },
});
