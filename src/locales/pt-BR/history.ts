import type { history as english } from '../en/history';

export const history: typeof english = {
  previousMonth: 'Mês anterior',
  nextMonth: 'Próximo mês',
  currentMonth: 'Voltar para este mês',
  cell: {
    checkIn: '{{date}}: {{emotion}}, {{intensity}}',
    noCheckIn: '{{date}}: sem check-in',
    today: 'Hoje',
    thoughtLogs_one: '{{count}} registro de pensamento',
    thoughtLogs_other: '{{count}} registros de pensamento',
  },
  legend: {
    thoughtLog: 'Registro',
    mild: 'Leve',
    strong: 'Forte',
  },
  distribution: {
    thisMonth: 'Este mês',
    total_one: '{{count}} check-in',
    total_other: '{{count}} check-ins',
    share: '{{emotion}}: {{total}}, {{percentage}}%',
    empty: 'Nenhum check-in neste mês, só registros de pensamento.',
  },
  day: {
    checkIn: 'Check-in',
    close: 'Fechar este dia',
    announcement: '{{date}} aparece abaixo do calendário.',
    empty: 'Nenhum registro neste dia.',
    unknown: 'Os registros deste dia não foram carregados.',
  },
  emptyTitle: 'Nenhum registro neste mês',
  emptyMessage: 'Os check-ins e os registros de pensamento aparecem aqui, dia a dia.',
  checkIn: 'Fazer check-in',
  notOnPhoneTitle: 'Este mês não está neste celular',
  notOnPhoneMessage: 'Conecte-se à internet uma vez e ele fica aqui para ler sem conexão.',
  incompleteOffline:
    'Só uma parte deste mês está neste celular. O resto chega quando a conexão voltar.',
  incompleteError: 'Podem faltar registros, porque este mês não carregou.',
};
