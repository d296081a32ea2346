import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';

export function SignInLink({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.target}>
      <Text variant="small" color="textSecondary" centered>
        {t('access.haveAccount')}{' '}
        <Text variant="smallBold" color="primary">
          {t('access.signIn.submit')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
