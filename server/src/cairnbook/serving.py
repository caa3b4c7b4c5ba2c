"""Runs the API under uvicorn, with logs that hold no coordinate, tile number or search text."""

import logging
import traceback
from typing import Any

import uvicorn
from fastapi import FastAPI


class RedactingFormatter(logging.Formatter):
    """Formats a traceback without exception messages, which can quote a request or SQL parameters."""

    def formatException(self, ei: tuple[Any, BaseException | None, Any]) -> str:  # noqa: N802
        """Return the type and stack frames of the exception and of each one chained to it."""
        sections = []
        pending_errors, visited_ids = [ei[1]], set()
        while pending_errors:
            error = pending_errors.pop()
            if error is None or id(error) in visited_ids:
                continue
            visited_ids.add(id(error))
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(
                f"{type(error).__module__}.{type(error).__qualname__} (message omitted)\n{frames}"
            )
            pending_errors.append(error.__cause__ or error.__context__)
            if isinstance(error, BaseExceptionGroup):
                pending_errors.extend(error.exceptions)
        return "Caused by ".join(sections).rstrip()


# Libraries stay at WARNING: httpx logs each URL at INFO, and SQLAlchemy each statement's parameters.
LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "redacting"},
        "stdout": {"class": "logging.StreamHandler", "formatter": "redacting", "stream": "ext://sys.stdout"},
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "cairnbook": {"level": "INFO"},
        "cairnbook.access": {"handlers": ["stdout"], "propagate": False},
        "uvicorn.error": {"level": "INFO"},
    },
}


def run_server(app: FastAPI | str, host: str, port: int, workers: int = 1) -> None:
    """Serve `app` until the process is stopped. Several workers need an app factory's import string."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=workers,
        # On a busy machine a worker takes longer to start than the default of 5 s, and would be killed.
        timeout_worker_healthcheck=60,
        log_config=LOG_CONFIG,
        # uvicorn's access log and its WebSocket handshake log hold the path and the query.
        access_log=False,
        ws="none",
    )
