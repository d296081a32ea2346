"""The check for load balancers and monitors."""

from typing import Literal

import sqlalchemy as sa
from apiflask import APIBlueprint

from entretempo.database import db
from entretempo.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Check that the database answers."""
    db.session.execute(sa.select(1))
    return Health(status="ok")
