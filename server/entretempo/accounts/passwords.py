"""Password rules and hashing."""

import unicodedata

import bcrypt
from zxcvbn import zxcvbn

from entretempo.schemas import FieldReason, create_field_error
from entretempo.settings import get_settings

MIN_PASSWORD_LENGTH = 8
# bcrypt's limit. A longer password is refused, never truncated.
MAX_PASSWORD_BYTES = 72
# zxcvbn scores 0 and 1 stand for fewer than a million guesses.
MIN_STRENGTH_SCORE = 2
# zxcvbn takes seconds of CPU on a long run of symbols, and no common password needs more.
SCORED_LENGTH = 16
# zxcvbn's dictionaries are English, so these add what people in Brazil try first.
COMMON_WORDS = (
    "senha minhasenha mudar trocar teste acesso entretempo brasil amor teamo deus deusefiel "
    "jesus familia felicidade saudade futebol flamengo corinthians palmeiras saopaulo gremio "
    "cruzeiro vasco santos botafogo fluminense psicologia terapia euteamo meuamor amorzinho "
    "jesuscristo deusnocomando abacaxi"
)


def encode_password(password: str) -> bytes:
    """Normalize first, because keyboards differ in how they encode an accented letter."""
    return unicodedata.normalize("NFC", password).encode()


def check_new_password(password: str) -> str:
    encoded = encode_password(password)
    if len(encoded) > MAX_PASSWORD_BYTES:
        raise create_field_error(FieldReason.TOO_LONG)
    # zxcvbn raises ValueError on a line break after digits.
    scored_text = encoded.decode()[:SCORED_LENGTH].replace("\n", " ")
    if zxcvbn(scored_text, COMMON_WORDS.split())["score"] < MIN_STRENGTH_SCORE:
        raise create_field_error(FieldReason.TOO_COMMON)
    return password


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return bcrypt.hashpw(encode_password(password), salt).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare with `password_hash`. None, for an unknown user, takes as long and never matches."""
    encoded = encode_password(password)
    if len(encoded) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        hash_password(password)
        return False
    return bcrypt.checkpw(encoded, password_hash.encode())
