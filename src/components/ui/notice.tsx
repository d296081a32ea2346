import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
}

/** A hint, a status or a failure inside the page. Screen readers announce a failure. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  children,
}: NoticeProps): ReactNode {
  const theme = useTheme();
  const { background, foreground } = TONES[tone];
  const isError = tone === 'error';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: theme[background] }]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.content}>
        {title ? <Text variant="smallBold">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.lg, borderRadius: RADIUS.button },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: -6 },
});
