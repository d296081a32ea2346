"""A psychologist's client list, in one query whose lookups all use an index."""

from uuid import UUID

import sqlalchemy as sa

from entretempo.care_links.schemas import ClientSummary
from entretempo.database import execute
from entretempo.encryption import EncryptedText

# A client can have an ended and an active link to one psychologist. Row-level security then shows
# the journal, so the join conditions keep it out of the ended row.
# Under row-level security an index cannot serve a comparison with coalesce(), so `new_since` is
# materialized first.
SELECT_CLIENTS = sa.text("""
    WITH link AS MATERIALIZED (
        SELECT id, client_id, alias, status, created_at, ended_at,
            coalesce(viewed_at, created_at) AS new_since
        FROM care_links
        WHERE psychologist_id = :psychologist_id
    )
    SELECT
        link.id AS link_id, link.client_id, link.alias, link.status, link.created_at, link.ended_at,
        journal.last_check_in_day,
        coalesce(journal.awaiting_consent, false) AS awaiting_consent,
        coalesce(journal.new_entry_count, 0) AS new_entry_count,
        latest_entry.utc_offset_minutes
    FROM link
    LEFT JOIN LATERAL (
        SELECT
            (SELECT day FROM check_ins WHERE client_id = link.client_id ORDER BY day DESC LIMIT 1)
                AS last_check_in_day,
            NOT EXISTS (
                SELECT FROM consents
                WHERE client_id = link.client_id
                    AND version = (SELECT get_current_consent_version())
            ) AS awaiting_consent,
            (
                SELECT count(*) FROM check_ins
                WHERE client_id = link.client_id AND received_at > link.new_since
            ) + (
                SELECT count(*) FROM thought_logs
                WHERE client_id = link.client_id AND received_at > link.new_since
            ) AS new_entry_count
    ) AS journal ON link.status = 'active'
    LEFT JOIN LATERAL (
        (
            SELECT received_at, utc_offset_minutes FROM check_ins
            WHERE client_id = link.client_id ORDER BY received_at DESC LIMIT 1
        ) UNION ALL (
            SELECT received_at, utc_offset_minutes FROM thought_logs
            WHERE client_id = link.client_id ORDER BY received_at DESC LIMIT 1
        )
        ORDER BY received_at DESC LIMIT 1
    ) AS latest_entry ON link.status = 'active'
    ORDER BY
        link.status = 'active' DESC,
        greatest(link.created_at, link.ended_at, latest_entry.received_at) DESC,
        link.id
""").columns(alias=EncryptedText)


def list_clients(psychologist_id: UUID) -> list[ClientSummary]:
    """Return active links first, each group by its latest activity."""
    rows = execute(SELECT_CLIENTS, {"psychologist_id": psychologist_id})
    return [ClientSummary.model_validate(row._asdict()) for row in rows]
