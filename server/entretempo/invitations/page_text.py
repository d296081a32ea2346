"""The wording of the invitation page. Others may see a link preview, so it is discreet."""

from entretempo.languages import Language

PAGE_TEXT = {
    Language.ENGLISH: {
        "description": "Open this link on your phone to continue.",
        "heading": "You have been invited",
        "introduction": "This invitation is just for you. Open it in the app to get started.",
        "open_app": "Open in Entretempo",
        "install_heading": "Don’t have the app yet?",
        "install_with_links": "Install it, then tap your invitation link again.",
        "install_without_links": (
            "Ask the person who invited you how to install it, then tap your invitation link again."
        ),
        "android": "Get it for Android",
        "ios": "Get it for iPhone",
        "code_heading": "Or use the code",
        "code_hint": "In the app, choose “I have an invitation” and paste it.",
        "copy_code": "Copy code",
        "copied": "Code copied",
        "footer": "An invitation works once and lasts 7 days.",
        "incomplete_heading": "This link looks incomplete",
        "incomplete_introduction": (
            "Go back to the message and tap the whole link, or ask the person who invited you "
            "to send it again."
        ),
    },
    Language.PORTUGUESE: {
        "description": "Abra este link no seu celular para continuar.",
        "heading": "Você recebeu um convite",
        "introduction": "Este convite é só seu. Abra no aplicativo para começar.",
        "open_app": "Abrir no Entretempo",
        "install_heading": "Ainda não tem o aplicativo?",
        "install_with_links": "Instale e depois toque de novo no link do convite.",
        "install_without_links": (
            "Pergunte a quem convidou você como instalar e depois toque de novo no link do convite."
        ),
        "android": "Baixar para Android",
        "ios": "Baixar para iPhone",
        "code_heading": "Ou use o código",
        "code_hint": "No aplicativo, escolha “Tenho um convite” e cole o código.",
        "copy_code": "Copiar código",
        "copied": "Código copiado",
        "footer": "O convite vale por 7 dias e só pode ser usado uma vez.",
        "incomplete_heading": "Este link parece incompleto",
        "incomplete_introduction": (
            "Volte à mensagem e toque no link inteiro, ou peça a quem convidou você "
            "para enviar de novo."
        ),
    },
}
