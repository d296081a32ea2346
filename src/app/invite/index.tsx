import * as Clipboard from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Intro } from '@/components/access/intro';
import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { parseInvitationCode } from '@/domain/invitation-code';
import { isBlank } from '@/domain/text';

export default function PasteInvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { text: '' } });

  const openInvitation = handleSubmit(({ text }) => {
    const code = parseInvitationCode(text);
    if (code === null) {
      setError('text', { message: t(`access.paste.${isBlank(text) ? 'required' : 'notFound'}`) });
      return;
    }
    Keyboard.dismiss();
    router.navigate({ pathname: '/invite/[code]', params: { code } });
  });

  async function pasteClipboard(): Promise<void> {
    // A refused read is reported like an empty clipboard, as iOS itself does.
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (isBlank(text)) {
      setError('text', { message: t('access.paste.clipboardEmpty') });
      return;
    }
    setValue('text', text);
    await openInvitation();
  }

  return (
    <Screen
      header={<ClientHeader />}
      footer={<Button label={t('access.paste.submit')} onPress={() => void openInvitation()} />}
    >
      <Intro
        scene="invitation"
        title={t('access.paste.title')}
        description={t('access.paste.description')}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('access.paste.label')}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => void openInvitation()}
        multilineHeight={120}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('access.paste.paste')}
        onPress={() => void pasteClipboard()}
        style={styles.pasteButton}
      />
      <Notice
        tone="neutral"
        icon="qr-code-outline"
        title={t('access.paste.qrCodeTitle')}
        message={t('access.paste.qrCodeMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasteButton: { marginBottom: 'auto' },
});
