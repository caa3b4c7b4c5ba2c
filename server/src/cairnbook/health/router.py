"""GET /health."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cairnbook.dependencies import EngineDependency
from cairnbook.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    """The server is ready for requests."""

    status: Literal["ok"]


@router.get("/health")
def get_health(engine: EngineDependency) -> Health:
    """Report readiness; responds with 503 while the database is unreachable."""
    with engine.connect() as connection:
        connection.execute(select(1))
    return Health(status="ok")
