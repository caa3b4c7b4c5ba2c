"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings

from cairnbook.errors import OperatorError


class Settings(BaseSettings):
    """Everything that an operator configures."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    data_directory: Path
    graph_cache_size_mb: int = Field(default=512, ge=0)


def load_settings() -> Settings:
    """Read the settings from the environment, or raise an error that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise OperatorError(f"Invalid environment: {'; '.join(problems)}.") from error
