import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignInLink } from '@/components/access/sign-in-link';
import { WelcomeHero } from '@/components/access/welcome-hero';
import { Wordmark } from '@/components/brand/wordmark';
import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSignOutReason, signOutReasonDismissed } from '@/store/session';

/** Below it, a third line of the title would push the sign-in link off the screen. */
const MIN_WIDTH_FOR_DISPLAY_TITLE = 350;

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const isAccountDeleted = useAppSelector(selectSignOutReason) === 'accountDeleted';
  useAnnouncement(isAccountDeleted ? t('access.welcome.deletedTitle') : undefined);

  function openScreen(href: Href): void {
    dispatch(signOutReasonDismissed());
    router.navigate(href);
  }

  return (
    <Screen header={<ClientHeader leading={<Wordmark />} />} contentContainerStyle={styles.content}>
      {isAccountDeleted && (
        <Notice
          icon="checkmark-circle"
          title={t('access.welcome.deletedTitle')}
          message={t('access.welcome.deletedMessage')}
        />
      )}
      <WelcomeHero />
      <View style={styles.pitch}>
        <Heading variant={width < MIN_WIDTH_FOR_DISPLAY_TITLE ? 'title' : 'display'}>
          {t('access.welcome.title')}
        </Heading>
        <Text color="textSecondary">{t('access.welcome.description')}</Text>
      </View>
      {/* Not a footer: with large text, three fixed controls would cover the page. */}
      <View style={styles.actions}>
        <Button label={t('access.welcome.haveInvitation')} onPress={() => openScreen('/invite')} />
        <Button
          variant="secondary"
          label={t('access.welcome.professionalSignIn')}
          onPress={() => openScreen('/sign-in?intent=professional')}
        />
        <SignInLink onPress={() => openScreen('/sign-in')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  pitch: { gap: SPACING.sm, marginTop: SPACING.xs },
  // The link's touch target is taller than its text, and stands in for the page's padding.
  actions: { gap: SPACING.sm, marginTop: 'auto', marginBottom: -SPACING.lg },
});
