import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentScreen } from '@/components/consent/consent-screen';
import { InvitationLookup } from '@/components/redeem/invitation-lookup';
import { InvitationMessage } from '@/components/redeem/invitation-message';
import { Notice } from '@/components/ui/notice';
import { parseInvitationCode } from '@/domain/invitation-code';
import { useActiveLink } from '@/hooks/use-active-link';
import { useGoHome } from '@/hooks/use-go-home';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

/** The deep link's target. It has no guard, because anyone can tap a link. */
export default function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  const params = useLocalSearchParams<{ code: string }>();
  const account = useAppSelector(selectAccount);
  const link = useActiveLink();

  if (account?.role === 'psychologist') {
    return (
      <InvitationMessage
        scene="invitation"
        title={t('access.invitation.professional.title')}
        message={t('access.invitation.professional.message')}
        action={{ label: t('access.invitation.professional.action'), onPress: goHome }}
      />
    );
  }

  if (account?.consentRequired) {
    const hasJustRedeemed = !account.hasConsented && link !== null;
    if (hasJustRedeemed) return <HomeRedirect />;
    return (
      <ConsentScreen
        notice={<Notice icon="mail-outline" message={t('access.invitation.consentFirst')} />}
      />
    );
  }

  // The key gives each code and account its own lookup and an empty form.
  const code = parseInvitationCode(params.code);
  return <InvitationLookup key={`${code}:${account?.id}`} code={code} />;
}

/** Unlike `Redirect`, it also drops the screens below this one. */
function HomeRedirect(): ReactNode {
  useFocusEffect(useGoHome());
  return null;
}
