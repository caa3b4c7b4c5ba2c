"""FastAPI dependencies on the state that `create_app` sets up."""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine

from cairnbook.config import Settings


# Dependencies without blocking calls are `async`, which saves FastAPI a switch to its thread pool.
async def get_settings(request: Request) -> Settings:
    """Return the app's settings."""
    settings: Settings = request.app.state.settings
    return settings


async def get_engine(request: Request) -> Engine:
    """Return the app's database engine."""
    engine: Engine = request.app.state.engine
    return engine


SettingsDependency = Annotated[Settings, Depends(get_settings)]
EngineDependency = Annotated[Engine, Depends(get_engine)]
