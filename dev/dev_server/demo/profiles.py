"""The demo clients, read from the files in `clients/`."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from entretempo.journal.models import Emotion

CLIENTS_DIRECTORY = Path(__file__).parent / "clients"


class DemoThoughtLog(BaseModel, extra="forbid"):
    days_ago: int
    situation: str
    automatic_thought: str
    emotions: dict[Emotion, int]
    body_reactions: str
    behaviour: str
    evidence_for: str | None = None
    evidence_against: str | None = None
    alternative_reading: str | None = None
    flagged_for_session: bool = False


class ClientProfile(BaseModel, extra="forbid"):
    email: str
    alias: str
    description: str
    has_consented: bool = True
    link_ended_days_ago: int | None = None
    # The first and last check-in, and the share of the days between them that have one.
    first_days_ago: int
    last_days_ago: int = 0
    check_in_rate: float = 0
    # An emotion is as frequent as its list is long.
    notes: dict[Emotion, list[str]] = {}
    thought_logs: list[DemoThoughtLog] = []


def load_profiles() -> list[ClientProfile]:
    return [
        ClientProfile.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted(CLIENTS_DIRECTORY.glob("*.toml"))
    ]
