import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';

interface ClientSearchProps {
  query: string;
  onChange: (query: string) => void;
}

export function ClientSearch({ query, onChange }: ClientSearchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        icon="search-outline"
        label={t('clients.search.label')}
        placeholder={t('clients.search.label')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              size={20}
              color="textSecondary"
              label={t('clients.search.clear')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs, paddingBottom: 10 },
});
