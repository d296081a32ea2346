"""Reads touch few rows of a long journal. Row-level security can silently disable an index."""

import pytest
import sqlalchemy as sa

from entretempo.care_links.client_list import list_clients
from entretempo.database import db, set_current_user
from entretempo.journal import check_ins, thought_logs
from entretempo.journal.times import get_month_range
from tests.support.factories import create_client, insert_journal

COUNT_READ_ROWS = sa.text("""
    SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables
    WHERE relname IN ('check_ins', 'thought_logs')
""")
MONTH = get_month_range("2025-12")


@pytest.fixture
def long_journals(client, psychologist, database):
    for owner in (client, create_client(psychologist), create_client(psychologist)):
        insert_journal(owner, day_count=1000, log_count=1000)
    database.execute("UPDATE check_ins SET received_at = updated_at")
    database.execute("UPDATE thought_logs SET received_at = updated_at")
    database.execute("VACUUM ANALYZE check_ins, thought_logs")


def test_reads_touch_about_as_many_rows_as_they_return(app, long_journals, client, psychologist):
    def count_read_rows(read, *arguments):
        with app.app_context():
            set_current_user(psychologist.id)
            row_count = db.session.scalar(COUNT_READ_ROWS)
            read(*arguments)
            return db.session.scalar(COUNT_READ_ROWS) - row_count

    assert 0 < count_read_rows(list_clients, psychologist.id) <= 50
    assert 0 < count_read_rows(check_ins.get_check_in_page, client.id, None, 30) <= 50
    assert 0 < count_read_rows(thought_logs.get_thought_log_page, client.id, None, 30) <= 50
    assert 0 < count_read_rows(check_ins.list_check_ins, client.id, *MONTH) <= 50
    assert 0 < count_read_rows(thought_logs.list_thought_logs, client.id, *MONTH) <= 350
