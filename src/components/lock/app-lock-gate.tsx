import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/use-app-lock';
import { ConcealmentContext } from '@/hooks/use-is-concealed';
import { useTheme } from '@/hooks/use-theme';

import { LockScreen } from './lock-screen';

/** Hides `children` while the app is locked. They stay mounted, so forms keep their text. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const { status, contentKey, hasUnlockFailed, requestUnlock } = useAppLock();
  const isConcealed = status !== 'unlocked';

  return (
    <View style={[styles.fill, { backgroundColor: theme.background }]}>
      {/* A new key drops an ended session's screens at once. A navigator would animate them out. */}
      <View
        key={contentKey}
        collapsable={false}
        aria-hidden={isConcealed}
        style={[styles.fill, isConcealed && styles.concealed]}
      >
        <ConcealmentContext value={isConcealed}>{children}</ConcealmentContext>
      </View>
      {status === 'locked' && (
        <LockLayer>
          <LockScreen hasUnlockFailed={hasUnlockFailed} onUnlock={requestUnlock} />
        </LockLayer>
      )}
    </View>
  );
}

function LockLayer({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // iOS refuses to present a modal while another one, or the share sheet, is open or closing.
  if (Platform.OS === 'ios') return <View style={StyleSheet.absoluteFill}>{children}</View>;
  // A window of its own takes the back button and the keyboard focus from the hidden screens.
  return (
    <Modal
      aria-label={t('lock.title')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Not `display: 'none'`, which would lay the screens out at size zero and reset their scrolling.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
