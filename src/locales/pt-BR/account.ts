import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Sua conta',
  confirmed: 'Confirmado',
  unconfirmed: 'Não confirmado',
  signInGroup: 'Acesso',
  profileGroup: 'O que os clientes veem',
  recoveryNote: 'Só usamos este endereço para enviar códigos.',
  prompt: {
    title: 'Confirme seu e-mail',
    description: 'Para recuperar o acesso se esquecer a senha',
  },
  pending: {
    title: 'Confirme seu novo e-mail',
    description: '{{email}} passa a valer quando você digitar o código',
  },
  confirm: {
    title: 'Confirmar e-mail',
    description:
      'Vamos enviar um código para este endereço. Com ele confirmado, você recupera o acesso se esquecer a senha.',
    sentTo: 'Digite o código que enviamos para este endereço. Ele vale por 15 minutos.',
    pendingNote: 'Até lá, você continua entrando com {{email}}.',
    noCodeMessage: 'Olhe a caixa de spam e confira se o endereço acima está certo.',
    submit: 'Confirmar',
    done: 'E-mail confirmado',
    doneMessage: 'Você entra com {{email}}, e é para lá que vai o código se esquecer a senha.',
  },
  email: {
    title: 'Trocar e-mail',
    description:
      'Vamos enviar um código ao novo endereço. Ele passa a valer quando você confirmar.',
    label: 'Novo e-mail',
    cancelPending: 'Para desistir da troca pendente, digite {{email}}.',
    unchanged: 'Este já é o seu e-mail.',
  },
  password: {
    title: 'Trocar senha',
    description: 'Neste celular nada muda. Em qualquer outro, será preciso entrar de novo.',
    forgotten: 'Esqueceu a atual? Saia da conta e toque em “Esqueceu a senha?”.',
    forgottenUnconfirmed:
      'Esqueceu a atual? Confirme seu e-mail antes de sair, ou não será possível criar outra.',
    current: 'Senha atual',
    submit: 'Salvar senha',
    done: 'Senha alterada',
  },
  name: {
    title: 'Seu nome',
    description: 'Aparece nos seus convites e ao lado de tudo o que os clientes escrevem.',
    label: 'Nome',
    preview: 'Como aparece no convite',
    required: 'Digite seu nome.',
    tooLong: 'Use até {{limit}} caracteres.',
    done: 'Nome salvo',
  },
};
