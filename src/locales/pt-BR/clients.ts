import type { clients as english } from '../en/clients';

export const clients: typeof english = {
  unnamed: 'Cliente {{code}}',
  invite: 'Convidar',
  status: { active: 'Ativo', ended: 'Encerrado' },
  search: {
    label: 'Buscar por apelido',
    clear: 'Limpar busca',
    emptyTitle: 'Ninguém com esse apelido',
    emptyMessage: 'Confira a grafia ou tente só uma parte do apelido.',
    showAll: 'Ver a lista completa',
  },
  empty: {
    title: 'Ainda sem clientes — crie um convite',
    message: 'Cada pessoa aparece aqui assim que usar o seu link.',
    action: 'Criar um convite',
  },
  row: {
    checkInToday: 'Último check-in hoje',
    checkInYesterday: 'Último check-in ontem',
    checkInOn: 'Último check-in em {{date}}',
    noCheckIns: 'Ainda sem check-ins',
    awaitingConsent: 'Aguardando consentimento',
    linkedOn: 'Vínculo desde {{date}}',
    endedOn: 'Vínculo até {{date}}',
    newCount_one: '{{count}} novo',
    newCount_other: '{{count}} novos',
    newEntries_one: '{{count}} registro novo',
    newEntries_other: '{{count}} registros novos',
  },
  stale: {
    offline: 'Sem conexão. Esta lista pode estar desatualizada.',
    failed: 'Não deu para atualizar esta lista.',
  },
  alias: {
    label: 'Apelido (opcional)',
    placeholder: 'Iniciais ou um nome curto',
    hint: 'Só você vê',
    tooLong: 'Use no máximo {{limit}} caracteres.',
    edit: 'Editar apelido',
    saved: 'Apelido salvo',
  },
  menu: { open: 'Opções de cliente' },
  endLink: {
    action: 'Encerrar vínculo',
    description: 'Deixar de ler este diário',
    title: 'Encerrar o vínculo com {{name}}?',
    message:
      'Seu acesso a este diário termina na hora, inclusive aos registros antigos. A pessoa continua com o diário. Para retomar o vínculo, é preciso um novo convite.',
    cancel: 'Manter o vínculo',
    done: 'Vínculo encerrado',
  },
};
