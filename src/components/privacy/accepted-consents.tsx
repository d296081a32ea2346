import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsentText } from '@/components/consent/consent-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { AcceptedConsent } from '@/types/api';

/** The text of one accepted version, the newest by default, and a way to open the others. */
export function AcceptedConsents({ consents }: { consents: AcceptedConsent[] }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [selectedVersion, setSelectedVersion] = useState<string | null>(null);
  const selected = consents.find(({ version }) => version === selectedVersion) ?? consents[0];
  if (!selected) return null;

  function describeAcceptance({ acceptedAt }: AcceptedConsent): string {
    return t('settings.consent.accepted', {
      date: formatDate(acceptedAt, 'dayMonthYear'),
      time: formatDate(acceptedAt, 'time'),
    });
  }

  const otherConsents = consents.filter((consent) => consent !== selected);
  return (
    <View style={styles.stack}>
      {otherConsents.length > 0 && (
        <ListGroup title={t('settings.consent.earlierGroup')}>
          {otherConsents.map((consent) => (
            <ListRow
              key={consent.version}
              label={t('consent.version', { version: consent.version })}
              description={describeAcceptance(consent)}
              onPress={() => setSelectedVersion(consent.version)}
            />
          ))}
        </ListGroup>
      )}
      <Notice
        icon="checkmark-circle"
        title={t('consent.version', { version: selected.version })}
        message={describeAcceptance(selected)}
      />
      <ConsentText text={selected.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
});
