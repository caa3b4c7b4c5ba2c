"""FastAPI dependencies on the state that `create_app` sets up."""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine


# Dependencies without blocking calls are `async`, which saves FastAPI a switch to its thread pool.
async def get_engine(request: Request) -> Engine:
    """Return the app's database engine."""
    engine: Engine = request.app.state.engine
    return engine


EngineDependency = Annotated[Engine, Depends(get_engine)]
