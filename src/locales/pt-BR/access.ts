import type { access as english } from '../en/access';

export const access: typeof english = {
  haveAccount: 'Já tem uma conta?',
  welcome: {
    title: 'Para os dias entre as sessões',
    description:
      'Um diário privado das suas emoções e pensamentos, compartilhado só com quem atende você.',
    haveInvitation: 'Tenho um convite',
    professionalSignIn: 'Acesso profissional',
    deletedTitle: 'Sua conta foi excluída',
    deletedMessage: 'Seu diário e seu acesso foram apagados do servidor e deste celular.',
  },
  fields: {
    email: 'E-mail',
    password: 'Senha',
    newPassword: 'Nova senha',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
    passwordRule: 'Pelo menos 8 caracteres',
    code: 'Código de 8 dígitos',
  },
  fieldErrors: {
    emailRequired: 'Digite seu e-mail.',
    emailInvalid: 'Confira o e-mail. O formato é nome@exemplo.com.',
    passwordRequired: 'Digite sua senha.',
    passwordTooShort: 'Use pelo menos 8 caracteres.',
    passwordTooLong: 'Esta senha é longa demais. Use até 72 letras, ou menos se tiver acentos.',
    passwordTooCommon: 'Esta senha é fácil de adivinhar. Algumas palavras soltas funcionam bem.',
    passwordInvalid: 'Esta senha tem um caractere que não pode ser usado.',
    passwordWrong: 'Esta senha não confere.',
    codeInvalid: 'Digite os 8 dígitos da mensagem.',
  },
  signIn: {
    title: 'Que bom ver você',
    professionalTitle: 'Para profissionais',
    descriptions: {
      default: 'Entre com seu e-mail e sua senha.',
      professional: 'Use a conta que foi criada para você.',
      invitation: 'Entre para voltar ao seu convite.',
    },
    submit: 'Entrar',
    forgotPassword: 'Esqueceu a senha?',
    sessionExpiredTitle: 'Seu acesso expirou',
    sessionExpiredMessage:
      'Isso acontece após um tempo sem uso ou uma troca de senha. Nada se perdeu.',
    noAccount: {
      default: 'Ainda não tem conta? Peça um convite a quem atende você.',
      professional: 'Ainda não tem conta? Peça uma a quem administra o Entretempo na sua clínica.',
    },
  },
  code: {
    title: 'Veja seu e-mail',
    send: 'Enviar código',
    changeEmail: 'Trocar o endereço',
    missingTitle: 'O código não chegou?',
    haveCode: 'Já tenho um código',
    resend: 'Enviar outro código',
    resent: 'Um novo código está a caminho',
  },
  reset: {
    title: 'Esqueceu a senha?',
    description: 'Digite seu e-mail e enviaremos um código para você criar outra.',
    sentTo:
      'Se este endereço tiver uma conta, o código já está a caminho. Ele vale por 15 minutos.',
    submit: 'Salvar e entrar',
    noCodeMessage:
      'Olhe a caixa de spam. Só enviamos códigos para endereços confirmados. Se nada chegar, peça a quem atende você, ou à sua clínica, que providencie uma nova senha.',
  },
  paste: {
    title: 'Cole seu convite',
    description: 'Copie a mensagem que você recebeu. Nós achamos o link dentro dela.',
    label: 'Link ou código do convite',
    paste: 'Colar',
    submit: 'Continuar',
    required: 'Cole primeiro o link ou o código.',
    notFound: 'Não há um convite neste texto. Copie o link inteiro e cole de novo.',
    clipboardEmpty: 'Não há nada para colar. Copie o link primeiro ou digite o código.',
    qrCodeTitle: 'Tem um QR code?',
    qrCodeMessage: 'Aponte a câmera do celular para ele e abra o link que aparecer.',
  },
  invitation: {
    title: 'Um convite para você',
    role: 'Profissional de psicologia',
    description: 'Crie seu acesso. Nada entra no seu diário antes de você aceitar o consentimento.',
    ageLimit: 'O Entretempo é para pessoas com 18 anos ou mais.',
    submit: 'Criar meu acesso',
    reviewTitle: 'Este e-mail está certo?',
    reviewMessage: 'É por ele que você recupera o acesso se esquecer a senha.',
    reviewAge: 'Ao continuar, você confirma que tem 18 anos ou mais.',
    reviewConfirm: 'Sim, está certo',
    reviewCancel: 'Corrigir',
    emailTaken:
      'Este e-mail já tem uma conta. Se ela é sua, é só entrar. O convite fica esperando por você.',
    emailTakenAction: 'Entrar com este e-mail',
    pasteAnother: 'Colar outro convite',
    openJournal: 'Abrir meu diário',
    consentFirst: 'Seu convite abre logo em seguida.',
    invalid: {
      title: 'Este convite não é válido',
      message:
        'O link pode estar incompleto ou ter sido cancelado. Copie de novo ou peça outro a quem atende você.',
    },
    expired: {
      title: 'Este convite expirou',
      message: 'Os convites valem por 7 dias. Peça outro a quem atende você. É rapidinho.',
    },
    used: {
      title: 'Este convite já foi usado',
      message: 'Se foi você, é só entrar. Se não foi, avise quem atende você e peça outro.',
      signedInMessage: 'Cada convite funciona uma vez. Se foi você quem usou, está tudo certo.',
    },
    rateLimited: {
      title: 'Muitas tentativas',
      message: 'Espere uns 15 minutos e tente de novo. Isso não gastou o seu convite.',
    },
    professional: {
      title: 'Este convite é para clientes',
      message:
        'Você entrou como profissional. Abrir o link não gastou o convite, então quem o recebeu ainda pode usar.',
      action: 'Ver meus clientes',
    },
    linked: {
      title: 'Seu diário já é compartilhado',
      message:
        'Hoje quem lê é {{linkedName}}, e só dá para compartilhar com uma pessoa por vez. Para aceitar o convite de {{inviterName}}, pare de compartilhar primeiro.',
      keep: 'Deixar como está',
    },
    accept: {
      description: 'Você pode aceitar com a conta que já tem. Seu diário continua como está.',
      reads: '{{name}} vai ler todo o seu diário, inclusive os registros antigos.',
      readOnly: 'Só você pode alterar ou excluir um registro.',
      reversible: 'Você pode parar de compartilhar quando quiser, em Ajustes.',
      submit: 'Aceitar convite',
      dismiss: 'Agora não',
      confirmTitle: 'Compartilhar seu diário com {{name}}?',
      confirmMessage:
        '{{name}} poderá ler todos os seus check-ins e registros de pensamento, inclusive os de antes de hoje.',
      confirm: 'Compartilhar meu diário',
    },
    shared: {
      title: 'Compartilhado com {{name}}',
      message:
        'O vínculo está ativo, e não falta mais nada. Você pode parar de compartilhar quando quiser, em Ajustes.',
    },
  },
};
