import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/navigation/message-screen';
import { SignOutDialog } from '@/components/settings/sign-out-dialog';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

interface LockScreenProps {
  hasUnlockFailed: boolean;
  onUnlock: () => void;
}

/** Signing out leaves the account's password as a way in when the phone's own check is broken. */
export function LockScreen({ hasUnlockFailed, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <MessageScreen
        scene="private"
        title={t('lock.title')}
        message={t('lock.message')}
        footer={
          <>
            {hasUnlockFailed && <Notice tone="error" message={t('lock.unlockFailed')} />}
            <Button icon="finger-print" label={t('lock.unlock')} onPress={onUnlock} />
            <Button
              variant="text"
              label={t('settings.signOut.action')}
              onPress={() => setIsSigningOut(true)}
            />
          </>
        }
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
