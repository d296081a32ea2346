import type { consent as english } from '../en/consent';

export const consent: typeof english = {
  title: 'Antes de começar',
  updatedTitle: 'O consentimento mudou',
  updatedDescription:
    'Leia a nova versão para continuar escrevendo. Se preferir não aceitar, suas opções estão depois do texto.',
  version: 'Versão {{version}}',
  summary: {
    shared: 'Compartilhado só com {{name}}.',
    unshared: 'Só você pode ler o seu diário.',
    noTracking: 'Sem anúncios, rastreadores, localização ou contatos.',
    control: 'Baixe ou exclua tudo quando quiser.',
  },
  endOfText: 'Fim do texto do consentimento',
  endOfTextHint: 'Ative para liberar o botão Aceitar',
  readToEnd: 'Leia até o fim para aceitar',
  reachedEnd: 'Você leu até o fim',
  accept: 'Aceitar',
  decline: 'Recusar',
  options: {
    title: 'Se preferir não aceitar',
    stopSharing: 'Parar de compartilhar',
    download: 'Baixar meus dados',
    delete: 'Excluir conta',
  },
  declineFirst: {
    title: 'Recusar o consentimento?',
    message:
      'O acesso que você criou será excluído, junto com o seu e-mail. Para voltar, será preciso um novo convite.',
    confirm: 'Recusar e excluir',
  },
  declineLater: {
    title: 'Recusar e sair?',
    message: 'Seu diário fica guardado. Você pode entrar e aceitar quando quiser.',
    sharing:
      '{{name}} ainda pode ler seus registros anteriores, a menos que você pare de compartilhar.',
    unsent_one:
      '{{count}} registro ainda não foi enviado. Ele fica neste celular até você aceitar.',
    unsent_other:
      '{{count}} registros ainda não foram enviados. Eles ficam neste celular até você aceitar.',
    stopSharing: 'Parar de compartilhar e sair',
    keepSharing: 'Manter compartilhado e sair',
    confirm: 'Sair',
  },
  keepReading: 'Continuar lendo',
};
