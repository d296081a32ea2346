"""Builds a demo client's journal, in this computer's time zone."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

from dev_server.demo.profiles import ClientProfile
from entretempo.clock import get_current_time
from entretempo.journal.models import CheckIn, ThoughtLog
from entretempo.journal.times import get_offset_minutes

NOTED_INTENSITIES = (2, 3, 3, 4, 4, 5)
UNNOTED_INTENSITIES = (1, 2, 2, 3)
NOTE_RATE = 0.6
# The client list counts the later entries as new, and a client's summary shows their notes.
RECENT_DAY_COUNT = 4


def get_past_time(days_ago: int, hour: int = 0, minute: int = 0) -> datetime:
    """Return that local time, or now if it is still to come."""
    now = get_current_time().astimezone()
    day = now.date() - timedelta(days=days_ago)
    return min(now, datetime.combine(day, time(hour, minute)).astimezone())


def get_time_columns(saved_at: datetime) -> dict[str, date | int]:
    return {
        "day": saved_at.date(),
        "utc_offset_minutes": get_offset_minutes(saved_at),
        "created_at": saved_at,
        "updated_at": saved_at,
        "received_at": saved_at,
    }


def build_check_ins(client_id: UUID, profile: ClientProfile) -> Iterator[CheckIn]:
    random = Random(profile.email)
    moods = [(emotion, note) for emotion, notes in profile.notes.items() for note in notes]
    # Going through a shuffled list, newest day first, keeps a note from repeating on nearby days.
    random.shuffle(moods)
    for index, days_ago in enumerate(range(profile.last_days_ago, profile.first_days_ago + 1)):
        if index > 0 and random.random() > profile.check_in_rate:
            continue
        emotion, note = moods[index % len(moods)]
        has_note = index < RECENT_DAY_COUNT or random.random() < NOTE_RATE
        yield CheckIn(
            client_id=client_id,
            emotion=emotion if has_note else random.choice(moods)[0],
            intensity=random.choice(NOTED_INTENSITIES if has_note else UNNOTED_INTENSITIES),
            note=note if has_note else None,
            **get_time_columns(
                get_past_time(days_ago, random.randint(19, 22), random.randrange(60))
            ),
        )


def build_thought_logs(client_id: UUID, profile: ClientProfile) -> Iterator[ThoughtLog]:
    random = Random(profile.email)
    for log in profile.thought_logs:
        occurred_at = get_past_time(log.days_ago, random.randint(13, 19), random.randrange(60))
        yield ThoughtLog(
            client_id=client_id,
            occurred_at=occurred_at,
            emotions=[
                {"emotion": emotion, "intensity": intensity}
                for emotion, intensity in log.emotions.items()
            ],
            restructured=log.alternative_reading is not None,
            **log.model_dump(exclude={"days_ago", "emotions"}),
            **get_time_columns(occurred_at),
        )
