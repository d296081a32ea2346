import type { clientDetail as english } from '../en/client-detail';

export const clientDetail: typeof english = {
  linkedSince: 'Vínculo desde {{date}} · só\u00A0leitura',
  linkPeriod: 'Vínculo de {{firstDate}} a {{lastDate}}',
  readOnly: '{{name}} · só\u00A0leitura',
  tabs: { summary: 'Resumo', calendar: 'Calendário', entries: 'Registros' },
  summary: {
    title: 'Últimos {{dayCount}} dias',
    period: 'Período',
    periodOption: '{{dayCount}} dias',
    range: '{{firstDate}} a {{lastDate}}',
    noCheckIns: 'Nenhum check-in nestes dias.',
    thoughtLogs: 'Registros de pensamento',
    noThoughtLogs: 'Nenhum registro de pensamento nestes dias.',
    notes: 'Notas dos check-ins',
    emptyTitle: 'Nenhum registro nestes dias',
    emptyMessage: 'O que foi escrito antes está em Calendário e em Registros.',
    showEntries: 'Ver todos os registros',
  },
  entries: {
    emptyTitle: 'Nenhum registro ainda',
    emptyMessage: 'Os check-ins e os registros de pensamento aparecem aqui assim que forem salvos.',
    incomplete: 'Os registros mais antigos não carregaram.',
    end: 'Este é o primeiro registro do diário.',
  },
  stale: 'Não deu para atualizar, então podem faltar os registros mais recentes.',
  awaitingConsent: {
    title: 'Aguardando consentimento',
    message: 'Nada é registrado até que a pessoa leia e aceite o consentimento no app.',
    newVersion:
      'O consentimento foi atualizado. Você pode ler os registros anteriores, e os novos chegam quando a pessoa aceitar.',
  },
  ended: {
    title: 'Este diário não está mais disponível',
    message:
      'O acesso terminou com o fim do vínculo. O diário continua com a pessoa, que pode compartilhá-lo de novo com um novo convite.',
  },
  missing: {
    title: 'Esta pessoa não está na sua lista',
    message: 'A conta pode ter sido excluída, junto com o diário.',
  },
  backToClients: 'Voltar para clientes',
  deletedLog: {
    title: 'Este registro não existe mais',
    message: 'A pessoa o excluiu do diário.',
    action: 'Voltar para o diário',
  },
};
