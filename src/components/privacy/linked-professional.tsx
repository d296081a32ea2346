import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { Heading, Text } from '@/components/ui/text';

import { FactGroup } from './fact-group';

/** Who reads the journal and what that covers, as the children of a `Screen`. */
export function LinkedProfessional({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('settings.professional.title')}</Heading>
      <Card style={styles.identity}>
        <Avatar name={name} />
        <View style={styles.labels}>
          <Text variant="bodyBold">{name}</Text>
          <Text variant="small" color="textSecondary">
            {t('settings.professional.role')}
          </Text>
        </View>
      </Card>
      <FactGroup
        title={t('settings.professional.visibleGroup')}
        iconColor="primary"
        facts={[
          { icon: 'sunny-outline', text: t('settings.professional.visible.checkIns') },
          {
            icon: 'chatbubble-ellipses-outline',
            text: t('settings.professional.visible.thoughtLogs'),
          },
          { icon: 'calendar-outline', text: t('settings.professional.visible.history') },
        ]}
      />
      <FactGroup
        title={t('settings.professional.hiddenGroup')}
        iconColor="textSecondary"
        facts={[
          { icon: 'eye-off-outline', text: t('settings.professional.hidden.drafts') },
          { icon: 'create-outline', text: t('settings.professional.hidden.edit') },
          { icon: 'key-outline', text: t('settings.professional.hidden.credentials') },
        ]}
      />
      <Footnote icon="time-outline" text={t('settings.professional.notMonitored')} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
