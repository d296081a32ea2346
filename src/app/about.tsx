import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountScreen } from '@/components/account/account-screen';
import { Logo } from '@/components/brand/logo';
import { EmergencyContacts } from '@/components/help/emergency-contacts';
import { SectionHeading } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountScreen>
      <View style={styles.brand}>
        <Logo size={72} />
        <Heading centered>{t('common.appName')}</Heading>
        <Text color="textSecondary" centered>
          {t('settings.about.tagline')}
        </Text>
        <Text variant="smallBold" color="textSecondary" centered selectable>
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Notice message={t('help.disclaimer')} />
      <SectionHeading title={t('settings.about.helpGroup')} />
      <EmergencyContacts />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
