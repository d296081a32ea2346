import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  privacyGroup: 'Privacidade',
  accountGroup: 'Conta',
  appGroup: 'Aplicativo',
  emailAndPassword: 'E-mail e senha',
  emailUnconfirmed: 'Seu e-mail ainda não foi confirmado',
  nameEmailAndPassword: 'Nome, e-mail e senha',
  psychologistNote: 'Os registros de quem você atende nunca ficam guardados neste celular.',
  professional: {
    title: 'Quem lê seu diário',
    sharedWith: 'Compartilhado com',
    notShared: 'Não compartilhado',
    onlyYou: 'Só você pode ler o seu diário',
    role: 'Profissional de psicologia',
    visibleGroup: 'O que essa pessoa vê',
    visible: {
      checkIns: 'Seus check-ins: emoção, intensidade e nota',
      thoughtLogs: 'Seus registros de pensamento, por inteiro',
      history: 'Seu calendário, inclusive os registros antigos',
    },
    hiddenGroup: 'O que ela não pode fazer',
    hidden: {
      drafts: 'Ler rascunhos ou registros que você excluiu',
      edit: 'Alterar ou excluir o que você escreveu',
      credentials: 'Ver seu e-mail ou sua senha',
    },
    notMonitored: 'Os registros não são acompanhados em tempo real.',
    unlinkedTitle: 'Não há profissional vinculado',
    unlinkedMessage:
      'Seu diário continua guardado, e só você pode ler. Para compartilhar de novo, peça um novo convite a quem atende você.',
    enterInvitation: 'Usar um convite',
  },
  stopSharing: {
    action: 'Parar de compartilhar',
    title: 'Parar de compartilhar o diário?',
    message:
      '{{name}} deixa de ver todos os seus registros, inclusive os antigos. O diário fica com você, que pode continuar escrevendo. Para compartilhar de novo, será preciso um novo convite.',
    cancel: 'Continuar compartilhando',
    done: 'Você parou de compartilhar o diário',
  },
  consent: {
    title: 'Seu consentimento',
    accepted: 'Aceito em {{date}} às {{time}}',
    earlierGroup: 'Outras versões que você aceitou',
    withdrawTitle: 'Como revogar',
    withdrawMessage:
      'Para revogar o consentimento, exclua sua conta: isso apaga todos os registros. Se preferir manter o diário só para você, pare de compartilhar.',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta neste celular?',
    clientMessage:
      'Seu diário continua na sua conta e é removido deste celular. O lembrete e o bloqueio do app são desligados.',
    psychologistMessage:
      'Para entrar de novo, você vai precisar do seu e-mail e da sua senha. O bloqueio do app é desligado.',
    unsent_one:
      '{{count}} registro ainda não foi enviado. Ele fica criptografado neste celular e só será enviado quando você entrar aqui de novo.',
    unsent_other:
      '{{count}} registros ainda não foram enviados. Eles ficam criptografados neste celular e só serão enviados quando você entrar aqui de novo.',
    unconfirmed:
      'Seu e-mail não foi confirmado. Se esquecer a senha, não vai dar para redefinir por conta própria.',
    confirmAnyway: 'Sair mesmo assim',
  },
  deletion: {
    title: 'Excluir conta',
    description: 'É definitivo. Ninguém consegue desfazer.',
    removedGroup: 'O que é excluído',
    removed: {
      entries: 'Todos os seus check-ins e registros de pensamento',
      consent: 'Seu consentimento',
      links: 'Seu vínculo com qualquer profissional',
      signIn: 'Seu e-mail e sua senha',
      phone: 'Rascunhos, registros não enviados e o lembrete deste celular',
    },
    downloadTitle: 'Baixar meus dados antes',
    downloadDescription: 'Guarde uma cópia do seu diário',
    notRemoved:
      'Os arquivos que você baixou e as anotações de quem atende você não são afetados. O consentimento informa quanto tempo duram as cópias de segurança do servidor.',
    offline: 'Para excluir a conta, é preciso ter conexão.',
    continue: 'Continuar',
    confirmTitle: 'Excluir tudo para sempre?',
    confirmMessage: 'Sua conta e todo o seu diário serão excluídos agora.',
    word: 'EXCLUIR',
    wordLabel: 'Digite {{word}} para confirmar',
    wordMismatch: 'Digite a palavra {{word}} para continuar.',
    confirm: 'Excluir minha conta',
    cancel: 'Manter minha conta',
    failed: 'A exclusão não foi confirmada, então tudo continua neste celular. {{reason}}',
  },
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    tagline: 'Para os dias entre as sessões',
    helpGroup: 'Ajuda em emergências',
  },
};
