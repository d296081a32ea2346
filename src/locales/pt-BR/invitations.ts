import type { invitations as english } from '../en/invitations';

export const invitations: typeof english = {
  create: 'Novo convite',
  unnamed: 'Sem apelido',
  aliasNote: 'Pode mostrar: o apelido não está aqui nem no link.',
  form: {
    description: 'Um link particular que conecta uma pessoa a você.',
    adultsOnly: 'Só para pessoas com 18 anos ou mais.',
    singleUse: 'O link vale uma vez, por 7 dias. Até ser usado, você pode revogá-lo.',
    submit: 'Criar convite',
  },
  ready: {
    title: 'Convite pronto',
    validity: 'Vale uma vez e expira em {{date}}.',
    qrCode: 'QR code do link do convite',
    scanHint: 'A pessoa está com você? É só apontar a câmera do celular.',
    copy: 'Copiar',
    copied: 'Copiado',
    copyAnnouncement: 'Link copiado',
    copyFailed: 'Não deu para copiar o link. Use Compartilhar link.',
    share: 'Compartilhar link',
  },
  share: {
    message: 'Aqui está o link que combinamos. Vale uma vez, até {{date}}:\n{{url}}',
    failed: 'O compartilhamento não abriu. Tente de novo ou copie o link.',
  },
  outcome: {
    redeemed: {
      title: 'Convite aceito',
      message:
        'A pessoa já está na sua lista. Os registros começam quando ela der o consentimento.',
    },
    revoked: {
      title: 'Convite revogado',
      message: 'Este link não funciona mais. Você pode criar outro.',
    },
    expired: {
      title: 'Convite expirado',
      message: 'Ninguém usou este link em 7 dias. Você pode criar outro.',
    },
    missing: {
      title: 'Não está mais pendente',
      message: 'Este convite foi usado, revogado ou expirou.',
    },
    showClients: 'Ver clientes',
    showInvitations: 'Ver convites',
  },
  list: {
    pending: 'Pendente',
    expired: 'Expirado',
    expiresOn: 'Expira em {{date}}',
    expiredOn: 'Expirou em {{date}}',
    openHint: 'Mostra o QR code e o link',
    shareAgain: 'Reenviar',
    inviteAgain: 'Convidar de novo',
    actionLabel: '{{action}}: {{name}}',
    footnote: 'Um convite sai desta lista quando é usado, revogado ou expira.',
    emptyTitle: 'Nenhum convite pendente',
    emptyMessage: 'Cada convite espera aqui até ser usado, por no máximo 7 dias.',
  },
  revoke: {
    action: 'Revogar',
    title: 'Revogar este convite?',
    titleWithAlias: 'Revogar o convite para {{alias}}?',
    message: 'O link e o QR code param de funcionar na hora. Não dá para desfazer.',
    confirm: 'Revogar convite',
    cancel: 'Manter',
    done: 'Convite revogado',
    notPending:
      'Este convite já foi usado, revogado ou expirou. Se alguém o usou, está na sua lista de clientes, onde você pode encerrar o vínculo.',
  },
};
