import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useClientLabel } from '@/hooks/use-client-label';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useRequestForm } from '@/hooks/use-request-form';
import { useToast } from '@/hooks/use-toast';
import { useChangeAliasMutation, useEndLinkMutation } from '@/store/api/links';
import type { ClientSummary } from '@/types/api';

import { AliasField } from './alias-field';

/** The header button for editing the alias and ending the link. An ended link allows neither. */
export function ClientMenu({ client }: { client: ClientSummary }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (client.status !== 'active') return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('clients.menu.open')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <ClientDialog client={client} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ClientDialogProps {
  client: ClientSummary;
  onClose: () => void;
}

/** Every step renders the same `Dialog`: iOS cannot present a modal while another one closes. */
function ClientDialog({ client, onClose }: ClientDialogProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const name = useClientLabel()(client);
  const [step, setStep] = useState<'options' | 'editAlias' | 'endLink'>('options');
  const [changeAlias] = useChangeAliasMutation();
  const [endLink] = useEndLinkMutation();
  const endRequest = useRequest();
  const aliasForm = useRequestForm({
    defaultValues: { alias: client.alias ?? '' },
    onSubmit: async ({ alias }) => {
      await changeAlias({ linkId: client.linkId, alias }).unwrap();
      showToast(t('clients.alias.saved'));
      onClose();
    },
  });

  async function confirmEndLink(): Promise<void> {
    await endLink(client.linkId).unwrap();
    showToast(t('clients.endLink.done'));
    onClose();
  }

  switch (step) {
    case 'options':
      return (
        <Dialog title={name} actions={[]} cancelLabel={t('common.close')} onCancel={onClose}>
          <View>
            <ListRow
              icon="create-outline"
              label={t('clients.alias.edit')}
              description={t('clients.alias.hint')}
              onPress={() => setStep('editAlias')}
            />
            <Divider />
            <ListRow
              isDestructive
              icon="unlink-outline"
              label={t('clients.endLink.action')}
              description={t('clients.endLink.description')}
              onPress={() => setStep('endLink')}
            />
          </View>
        </Dialog>
      );
    case 'editAlias':
      return (
        <Dialog
          title={t('clients.alias.edit')}
          actions={[
            { label: t('common.save'), busy: aliasForm.isSubmitting, onPress: aliasForm.submit },
          ]}
          error={aliasForm.error ? getErrorMessage(aliasForm.error) : undefined}
          onCancel={onClose}
        >
          <AliasField autoFocus control={aliasForm.form.control} onSubmit={aliasForm.submit} />
        </Dialog>
      );
    case 'endLink':
      return (
        <Dialog
          title={t('clients.endLink.title', { name })}
          message={t('clients.endLink.message')}
          actions={[
            {
              label: t('clients.endLink.action'),
              variant: 'danger',
              busy: endRequest.isRunning,
              onPress: () => void endRequest.runRequest(confirmEndLink),
            },
          ]}
          error={endRequest.error ? getErrorMessage(endRequest.error) : undefined}
          cancelLabel={t('clients.endLink.cancel')}
          onCancel={onClose}
        />
      );
  }
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md },
});
