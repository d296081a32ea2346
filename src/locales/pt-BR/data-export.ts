import type { dataExport as english } from '../en/data-export';

export const dataExport: typeof english = {
  title: 'Baixar meus dados',
  description: 'O diário é seu. Guarde uma cópia quando quiser.',
  unsent_one: '{{count}} registro ainda aguarda envio, por isso não estará nos arquivos.',
  unsent_other: '{{count}} registros ainda aguardam envio, por isso não estarão nos arquivos.',
  unprotected: 'Os arquivos não têm senha. Quem receber um deles consegue ler.',
  failed: 'Não deu para criar o arquivo. Confira a conexão e o espaço livre do celular.',
  shareFailed: 'As opções de compartilhamento não abriram. Tente de novo.',
  preparing: 'Preparando o arquivo',
  ready: 'O arquivo está pronto.',
  pdf: {
    title: 'Diário para ler',
    description:
      'Um PDF com seus check-ins e registros de pensamento, dia a dia. Bom para imprimir.',
    action: 'Criar PDF',
    share: 'Salvar ou enviar o PDF',
    parts:
      'Seu diário é longo, por isso vem em {{fileCount}} arquivos. Toque em cada um para salvar ou enviar.',
    part: 'Parte {{partNumber}}',
  },
  json: {
    title: 'Dados completos',
    description:
      'Um arquivo JSON com conta, consentimentos, vínculos e registros, para outros programas.',
    action: 'Baixar JSON',
    share: 'Salvar ou enviar o JSON',
  },
  document: {
    title: 'Meu diário',
    createdOn: 'Criado em {{date}}',
    period: '{{firstDay}} a {{lastDay}}',
    checkInCount_zero: 'Nenhum check-in',
    checkInCount_one: '{{count}} check-in',
    checkInCount_other: '{{count}} check-ins',
    thoughtLogCount_zero: 'Nenhum registro de pensamento',
    thoughtLogCount_one: '{{count}} registro de pensamento',
    thoughtLogCount_other: '{{count}} registros de pensamento',
    thoughtLog: 'Registro de pensamento',
    empty: 'Ainda não há registros.',
    note: 'Este documento contém dados sensíveis de saúde. É um diário pessoal, não um prontuário. As datas e os horários são os do celular no momento de cada registro.',
  },
};
