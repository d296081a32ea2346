import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  toggle: 'Bloqueio do app',
  enabledDescription: 'Bloqueia ao abrir e após um minuto fora do app',
  noPasscode: 'Para bloquear o app, ative antes o bloqueio de tela nos ajustes do celular.',
  paused:
    'Este celular está sem bloqueio de tela, então o app abre direto. Ative o bloqueio de tela para voltar a proteger o app.',
  changeFailed: 'O bloqueio não foi alterado. Tente de novo.',
  enablePrompt: 'Ativar o bloqueio do app',
  disablePrompt: 'Desativar o bloqueio do app',
  unlockPrompt: 'Desbloquear o Entretempo',
  title: 'O Entretempo está bloqueado',
  message: 'Use sua digital, seu rosto ou a senha do celular.',
  unlock: 'Desbloquear',
  unlockFailed:
    'O celular não conseguiu confirmar que é você. Tente de novo, ou saia e entre com a sua senha.',
};
