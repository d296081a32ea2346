import type { help as english } from '../en/help';

export const help: typeof english = {
  open: 'Ajuda agora',
  title: 'Fale com alguém',
  cvv: { name: 'CVV, apoio emocional', description: 'Gratuito e sigiloso, 24 horas por dia' },
  samu: {
    name: 'SAMU, emergência médica',
    description: 'Em caso de risco de vida',
  },
  call: 'Ligar para {{phoneNumber}}',
  diallerFailed: 'O discador não abriu. Ligue para este número de qualquer telefone:',
  disclaimer:
    'Este app não faz diagnóstico, não trata e não substitui um profissional de saúde. Quem atende você não recebe alertas do que você escreve aqui.',
};
