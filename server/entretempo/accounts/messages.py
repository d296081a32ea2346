"""The text of outgoing mail. Others may see an inbox, so it says nothing of the app's purpose."""

from entretempo.accounts.codes import CODE_LIFETIME_MINUTES
from entretempo.accounts.models import CodePurpose
from entretempo.languages import Language

SUBJECTS = {
    (CodePurpose.EMAIL_CONFIRMATION, Language.ENGLISH): "Confirm your e-mail address",
    (CodePurpose.EMAIL_CONFIRMATION, Language.PORTUGUESE): "Confirme seu e-mail",
    (CodePurpose.PASSWORD_RESET, Language.ENGLISH): "Reset your password",
    (CodePurpose.PASSWORD_RESET, Language.PORTUGUESE): "Redefina sua senha",
}
BODIES = {
    Language.ENGLISH: (
        "Your Entretempo code is:\n\n{code}\n\n"
        "Type it in the app within {minutes} minutes, and do not share it with anyone.\n\n"
        "If you did not ask for this code, you can ignore this message.\n"
    ),
    Language.PORTUGUESE: (
        "Seu código do Entretempo é:\n\n{code}\n\n"
        "Digite o código no aplicativo em até {minutes} minutos. Não passe para ninguém.\n\n"
        "Se você não pediu este código, pode ignorar esta mensagem.\n"
    ),
}


def compose_code_message(purpose: CodePurpose, language: Language, code: str) -> tuple[str, str]:
    """Return the subject and the body."""
    body = BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    return SUBJECTS[purpose, language], body
