import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Entretempo',
  back: 'Voltar',
  next: 'Avançar',
  close: 'Fechar',
  cancel: 'Cancelar',
  save: 'Salvar',
  edit: 'Editar',
  delete: 'Excluir',
  done: 'Concluir',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  today: 'Hoje',
  yesterday: 'Ontem',
  offlineTitle: 'Sem conexão',
  errorTitle: 'Não deu para carregar',
  tabs: {
    today: 'Hoje',
    thoughts: 'Registros',
    history: 'Histórico',
    settings: 'Ajustes',
    clients: 'Clientes',
    invitations: 'Convites',
  },
  leave: {
    title: 'Sair sem salvar?',
    message: 'O que você mudou aqui ainda não foi salvo.',
    confirm: 'Descartar alterações',
    cancel: 'Continuar editando',
  },
  sharing: {
    linked: 'Compartilhado só com {{name}}. Os registros não são acompanhados em tempo real.',
    unlinked: 'Só você pode ler o seu diário. Não há profissional vinculado.',
  },
  notFound: {
    title: 'Esta página não existe',
    message: 'O link pode estar incompleto.',
    action: 'Ir para o início',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'Tudo o que você salvou está guardado. Tente abrir a tela de novo.',
  },
  storageError: {
    title: 'Seu diário não abriu',
    message:
      'O armazenamento protegido do celular não respondeu. Nada foi apagado. Tente de novo ou reinicie o celular.',
    reset: 'Recomeçar',
    resetTitle: 'Apagar o que está neste celular?',
    resetMessage:
      'Os registros ainda não enviados e qualquer rascunho serão perdidos para sempre. Os já enviados continuam na sua conta e voltam quando você entrar.',
    entriesAtRisk_one: '{{count}} registro existe só neste celular.',
    entriesAtRisk_other: '{{count}} registros existem só neste celular.',
    stillFailing: 'O armazenamento continua sem responder. Reiniciar o celular costuma resolver.',
    resetConfirm: 'Apagar e recomeçar',
  },
};
