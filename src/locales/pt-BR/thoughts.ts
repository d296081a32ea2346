import type { thoughts as english } from '../en/thoughts';

export const thoughts: typeof english = {
  fields: {
    situation: 'Situação',
    automaticThought: 'Pensamento automático',
    emotions: 'Emoções',
    bodyReactions: 'Reações do corpo',
    behaviour: 'O que eu fiz',
    restructured: 'Um segundo olhar',
    evidenceFor: 'Evidências a favor',
    evidenceAgainst: 'Evidências contra',
    alternativeReading: 'Leitura alternativa',
    flaggedForSession: 'Para a sessão',
  },
  steps: {
    situation: {
      question: 'O que aconteceu?',
      placeholder: 'Onde você estava, e com quem?',
      hint: 'Fique nos fatos, como uma câmera teria gravado.',
    },
    automaticThought: {
      question: 'O que passou pela sua cabeça?',
      placeholder: 'A frase ou a imagem que veio primeiro',
      hint: 'Escreva do jeito que veio, mesmo que agora pareça injusto.',
    },
    emotions: {
      question: 'O que você sentiu?',
      hint: 'Escolha uma ou mais.',
    },
    bodyReactions: {
      question: 'O que você notou no corpo?',
      placeholder: 'Coração acelerado, nó na garganta, ombros tensos…',
      hint: 'O corpo costuma reagir primeiro. Se não notou nada, é só avançar.',
    },
    behaviour: {
      question: 'O que você fez?',
      placeholder: 'O que você disse, fez ou evitou',
      hint: 'Não existe resposta certa. Ficar em silêncio ou se afastar também conta.',
    },
    restructured: {
      question: 'Quer ir além?',
      hint: 'Mais três perguntas podem mostrar outro lado desse pensamento. Tudo bem parar por aqui.',
    },
    evidenceFor: {
      question: 'O que apoia esse pensamento?',
      placeholder: 'Coisas que você viu ou ouviu',
      hint: 'Procure fatos que outra pessoa poderia confirmar, em vez de sensações ou suposições.',
    },
    evidenceAgainst: {
      question: 'O que não bate com esse pensamento?',
      placeholder: 'Exceções, outras vezes, detalhes que ficaram de fora',
      hint: 'Se alguém de quem você gosta pensasse assim, o que você diria?',
    },
    alternativeReading: {
      question: 'De que outro jeito dá para ver isso?',
      placeholder: 'Uma frase que leve em conta os dois lados',
      hint: 'Não precisa ser positiva. Basta ser justa e fazer sentido para você.',
    },
  },
  wizard: {
    progress: 'Etapa {{step}} de {{stepCount}}',
    optionalField: '{{field}} · opcional',
    yes: 'Sim, ir além',
    no: 'Não, salvar agora',
    editing: 'Editando',
    saveChanges: 'Salvar alterações',
    flagDescription: 'Marque se quiser conversar sobre isso.',
    saved: 'Registro salvo',
    saveFailed:
      'Não deu para salvar. Seu texto continua aqui. Libere espaço no celular e tente de novo.',
  },
  occurredAt: {
    label: 'Quando',
    dateTitle: 'Em que dia foi?',
    timeTitle: 'A que horas foi?',
    changeDate: 'Mudar o dia: {{day}}',
    changeTime: 'Mudar o horário: {{time}}',
  },
  validation: {
    situation: 'Escreva algumas palavras sobre o que aconteceu.',
    automaticThought: 'Escreva o pensamento que veio.',
    alternativeReading: 'Escreva uma leitura alternativa para salvar estas etapas.',
    emotions: 'Escolha pelo menos uma emoção.',
    intensity: '{{emotion}}: escolha a intensidade.',
    tooLong: 'O texto passou de {{limit}} caracteres. Encurte para continuar.',
    inFuture: 'Esse horário ainda não chegou. Escolha um anterior.',
  },
  dropAnswers: {
    title: 'Salvar sem as últimas respostas?',
    message:
      'Você já escreveu sobre as evidências ou sobre outra leitura. Parar aqui remove essas respostas.',
    keep: 'Manter e continuar',
    confirm: 'Remover e salvar',
  },
  draft: {
    saved: 'Rascunho salvo neste celular',
    saveFailed: 'Não deu para salvar o rascunho. Libere espaço no celular antes de fechar.',
    resume: 'Continuar o rascunho',
    resumed: 'Você voltou ao seu rascunho',
    restart: 'Começar outro',
    savedToday: 'Etapa {{step}}, salvo às {{time}}',
    savedEarlier: 'Etapa {{step}}, salvo em {{date}}',
    discard: 'Descartar rascunho',
    discardTitle: 'Descartar este rascunho?',
    discardMessage: 'O que você escreveu até aqui será apagado deste celular.',
    discardConfirm: 'Descartar',
    discarded: 'Rascunho descartado',
  },
  list: {
    create: 'Novo registro',
    emptyTitle: 'Nenhum registro de pensamento ainda',
    emptyMessage:
      'Quando um momento pesar, escreva enquanto ele está fresco na memória. A gente guia você.',
    emptyAction: 'Começar um registro',
    notOnPhone:
      'Seus registros anteriores ainda não estão neste celular. Mesmo assim, dá para escrever um novo.',
    offline: 'Você está sem conexão. Registros mais antigos podem faltar até ela voltar.',
    failed: 'Seus registros anteriores não carregaram. Mesmo assim, dá para escrever um novo.',
    incomplete: 'Alguns registros podem estar faltando, porque a lista não carregou.',
  },
  detail: {
    title: 'Registro de pensamento',
    deleteTitle: 'Excluir este registro?',
    deleteMessage: 'Ele sai do seu diário para sempre, e ninguém mais poderá lê-lo.',
    deleteConfirm: 'Excluir para sempre',
    deleted: 'Registro excluído',
    missingTitle: 'Este registro não existe mais',
    missingMessage: 'Ele pode ter sido excluído em outro celular.',
    missingAction: 'Ver meus registros',
  },
};
