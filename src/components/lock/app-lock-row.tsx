import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAppLockSetting } from '@/hooks/use-app-lock-setting';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, isBusy, problem, changeSetting } = useAppLockSetting();
  return (
    <>
      <SwitchRow
        icon="finger-print-outline"
        label={t('lock.toggle')}
        description={isEnabled && problem !== 'paused' ? t('lock.enabledDescription') : undefined}
        value={isEnabled}
        disabled={isBusy}
        onValueChange={changeSetting}
      />
      {problem && (
        <View style={styles.notice}>
          <Notice
            tone={problem === 'paused' ? 'warning' : 'error'}
            message={t(`lock.${problem}`)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
