"""A client's complete data as one JSON document."""

import tempfile
from collections.abc import Iterable
from typing import IO

from entretempo.accounts.models import User
from entretempo.accounts.schemas import ExportHeader
from entretempo.accounts.service import describe_account
from entretempo.care_links import service as care_links
from entretempo.clock import get_current_time
from entretempo.consents import service as consents
from entretempo.journal import check_ins, thought_logs
from entretempo.schemas import Schema


def export_client(client: User) -> IO[bytes]:
    """Return an `AccountExport` in a file without a name, which vanishes when it is closed.

    Entries are written one at a time, so memory does not grow with the journal, and a slow
    download holds no database connection.
    """
    header = ExportHeader(
        exported_at=get_current_time(),
        account=describe_account(client),
        consents=consents.list_accepted_consents(client.id),
        care_links=care_links.list_client_links(client.id),
    )
    output = tempfile.TemporaryFile()  # noqa: SIM115
    output.write(header.model_dump_json().removesuffix("}").encode())
    write_array(output, "checkIns", check_ins.stream_check_ins(client.id))
    write_array(output, "thoughtLogs", thought_logs.stream_thought_logs(client.id))
    output.write(b"}")
    output.seek(0)
    return output


def write_array(output: IO[bytes], name: str, items: Iterable[Schema]) -> None:
    output.write(f',"{name}":['.encode())
    for index, item in enumerate(items):
        output.write(b",\n" if index else b"\n")
        output.write(item.model_dump_json().encode())
    output.write(b"]")
