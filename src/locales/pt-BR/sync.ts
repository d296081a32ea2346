import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  pending: 'Aguardando envio',
  refused: 'Não enviado',
  actionFailed: 'O celular não conseguiu guardar esta alteração. Libere espaço e tente de novo.',
  refusal: {
    title: 'Não deu para enviar',
    clockSkew:
      'A data ou a hora do celular estava errada ao salvar. Deixar o relógio no automático evita isso.',
    deletedElsewhere:
      'Este registro de pensamento foi excluído em outro celular. Você pode guardar seu texto como um novo.',
    rejected: '{{reason}} O registro continua neste celular.',
    correctClock: 'Corrigir a data',
    saveAsNew: 'Salvar como novo',
    savedAsNew: 'Salvo como um novo registro',
    discard: 'Descartar',
  },
  discard: {
    entryTitle: 'Descartar o que não foi enviado?',
    entryMessage:
      'Esta versão só existe neste celular e será perdida para sempre. O que já foi enviado continua como está.',
    entryConfirm: 'Descartar de vez',
    deletionTitle: 'Desistir da exclusão?',
    deletionMessage: 'O registro de pensamento continua no seu diário.',
    deletionConfirm: 'Manter o registro',
    done: 'Descartado',
  },
  correction: {
    title: 'A data certa é esta?',
    message: 'Pelo horário correto, este registro é de:',
    replaces: 'Esse dia já tem um check-in. Ao enviar, este entra no lugar dele.',
    replacedTitle: 'Será substituído',
    confirm: 'Enviar com esta data',
    confirmReplacement: 'Substituir e enviar',
    done: 'Data corrigida para {{date}}',
  },
  summary: {
    refused_one: '{{count}} registro não foi enviado',
    refused_other: '{{count}} registros não foram enviados',
    refusedDescription: 'Veja o motivo e escolha o que fazer',
    pending_one: '{{count}} registro aguardando envio',
    pending_other: '{{count}} registros aguardando envio',
    pendingDescription: 'Até lá, tudo fica neste celular',
  },
  unreadable: {
    title_one: 'Não deu para ler {{count}} registro',
    title_other: 'Não deu para ler {{count}} registros',
    message_one: '{{entries}}. Os dados foram danificados neste celular antes do envio.',
    message_other: '{{entries}}. Os dados foram danificados neste celular antes do envio.',
    checkIn: 'Check-in de {{date}}',
  },
  unsent: {
    title: 'Ainda não enviados',
    description: 'Estão guardados neste celular, mas ainda não na sua conta.',
    offline: 'Você está sem conexão. O que aguarda envio segue assim que ela voltar.',
    unreachable: 'O serviço não está respondendo agora. Vamos continuar tentando.',
    sendNow: 'Enviar agora',
    deletion: 'Exclusão de um registro de pensamento',
    emptyTitle: 'Nada aguardando envio',
    emptyMessage: 'Seu diário está em dia.',
    backToToday: 'Voltar para Hoje',
  },
};
