import type { checkIn as english } from '../en/check-in';

export const checkIn: typeof english = {
  question: 'Como você se sente hoje?',
  greetings: { morning: 'Bom dia', afternoon: 'Boa tarde', evening: 'Boa noite' },
  today: {
    hint: 'Escolha a mais próxima. Leva menos de um minuto.',
    firstHint: 'Comece pela que chega mais perto. Não existe resposta certa.',
    start: 'Fazer check-in',
    title: 'Check-in de hoje',
    edit: 'Editar o check-in de hoje',
    draftTitle: 'Continue seu check-in',
    draftDescription: 'O que você escreveu ficou neste celular',
    newThoughtLog: 'Novo registro de pensamento',
    newThoughtLogDescription: 'Um passo de cada vez',
    thoughtDraft: 'Continue seu registro',
    offline: 'Você está sem conexão. Pode escrever normalmente: enviamos quando ela voltar.',
    unlinkedTitle: 'Sem profissional vinculado',
    unlinkedDescription: 'Seu diário continua, e só você pode ler',
  },
  week: {
    title: 'Seus últimos 7 dias',
    day: '{{date}}: {{emotion}}, {{intensity}}',
    emptyDay: '{{date}}: sem check-in',
    unknownDay: '{{date}}: ainda não está neste celular',
    empty: 'Cada check-in vai aparecer aqui. Qualquer dia é bom para começar.',
    unavailable: 'Seus dias anteriores ainda não estão neste celular.',
  },
  form: {
    emotion: 'Emoção',
    emotionRequired: 'Escolha a emoção que chega mais perto.',
    intensity: 'Qual a intensidade?',
    intensityRequired: 'Escolha a intensidade, de 1 a 5.',
    note: 'Nota (opcional)',
    notePlaceholder: 'Algumas palavras sobre o seu dia',
    noteTooLong_one: 'A nota tem 1 caractere a mais. Encurte para salvar.',
    noteTooLong_other: 'A nota tem {{count}} caracteres a mais. Encurte para salvar.',
    newDay: 'Um novo dia começou. Este check-in será salvo em {{date}}.',
    draftRestored: 'Guardamos o que você estava escrevendo. Ainda falta salvar.',
    draftRestoredEarlier:
      'Guardamos o que você escreveu em {{date}}. Ao salvar, vira o check-in de hoje.',
    saveFailed:
      'Não foi salvo: o celular não conseguiu guardar. Libere espaço e salve de novo. Seu texto continua aqui.',
    saved: 'Check-in salvo',
  },
};
