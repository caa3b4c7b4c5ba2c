"""Writes openapi.json, from which the app's API types are generated."""

import json

from cairnbook.config import Settings
from cairnbook.main import create_app, create_providers
from dev.databases import DEFAULT_DATABASE_URL
from dev.processes import SERVER_DIRECTORY

if __name__ == "__main__":
    settings = Settings(database_url=DEFAULT_DATABASE_URL, data_directory=SERVER_DIRECTORY / ".data")
    document = create_app(settings, create_providers(settings)).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
