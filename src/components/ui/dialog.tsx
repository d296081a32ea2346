import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import { FormScrollView } from './form-scroll-view';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { Heading, Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** The choices, most important first. The cancel button follows them. */
  actions: ButtonProps[];
  onCancel: () => void;
  cancelLabel?: string;
  /** Why the chosen action failed. The dialog stays open for another try. */
  error?: string;
  children?: ReactNode;
}

/** A question that needs an answer. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onCancel,
  cancelLabel,
  error,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isBusy = actions.some((action) => action.busy);

  function cancelUnlessBusy(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Overlay label={title} position="center" onClose={cancelUnlessBusy}>
      <View style={[styles.panel, { backgroundColor: theme.surface }]}>
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          <Heading variant="heading">{title}</Heading>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          {error ? <Notice tone="error" message={error} /> : null}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} disabled={isBusy && !action.busy} {...action} />
            ))}
            <Button
              variant="text"
              label={cancelLabel ?? t('common.cancel')}
              disabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </FormScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.screen * 2,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.md, padding: 24, paddingBottom: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
