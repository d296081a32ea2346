import * as Linking from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';

const CONTACTS = [
  { service: 'cvv', phoneNumber: '188', variant: 'help' },
  { service: 'samu', phoneNumber: '192', variant: 'helpSecondary' },
] as const;

export function EmergencyContacts(): ReactNode {
  return CONTACTS.map((contact) => <ContactCard key={contact.service} {...contact} />);
}

function ContactCard({ service, phoneNumber, variant }: (typeof CONTACTS)[number]): ReactNode {
  const { t } = useTranslation();
  const [hasDiallerFailed, setHasDiallerFailed] = useState(false);

  function openDialler(): void {
    Linking.openURL(`tel:${phoneNumber}`).catch(() => setHasDiallerFailed(true));
  }

  return (
    <Card>
      <View>
        <Text variant="bodyBold">{t(`help.${service}.name`)}</Text>
        <Text variant="small" color="textSecondary">
          {t(`help.${service}.description`)}
        </Text>
      </View>
      <Button
        variant={variant}
        icon="call"
        label={t('help.call', { phoneNumber })}
        onPress={openDialler}
      />
      {hasDiallerFailed && (
        <>
          <FieldError message={t('help.diallerFailed')} />
          <Text variant="display" centered selectable>
            {phoneNumber}
          </Text>
        </>
      )}
    </Card>
  );
}
