import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  title: 'Lembrete',
  toggle: 'Lembrete diário',
  time: 'Horário',
  pickerTitle: 'Horário do lembrete',
  enabled: 'Lembrete marcado para {{time}}',
  denied:
    'As notificações do Entretempo estão desativadas. Permita nos ajustes do celular e depois ative o lembrete.',
  withdrawnTitle: 'Seu lembrete está pausado',
  withdrawn:
    'As notificações do Entretempo foram desativadas. Permita nos ajustes do celular e o lembrete volta.',
  openSettings: 'Abrir ajustes do celular',
  turnOff: 'Desativar',
  failed: 'Não deu para alterar o lembrete. Tente de novo.',
  offer: {
    title: 'Um lembrete diário ajudaria?',
    message: 'Uma notificação discreta por dia. Ela não diz nada sobre o seu diário.',
    accept: 'Lembrar às {{time}}',
    changeTime: 'Outro horário',
    decline: 'Não precisa',
  },
  notification: {
    channelName: 'Lembrete diário',
    title: 'Entretempo',
    body: 'Você tem um minutinho?',
  },
};
