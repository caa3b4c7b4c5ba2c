"""What the tests and the benchmarks share to run the server as a child process."""

import os
import sys
import time
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from cairnbook.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
COMMAND_PATH = Path(sys.executable).with_name("cairnbook")
WAIT_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.1

ResultT = TypeVar("ResultT")


def create_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment, with a variable for each explicitly set field of `settings`."""
    fields = settings.model_dump(exclude_unset=True)
    return os.environ | {name.upper(): str(value) for name, value in fields.items()}


def wait_until(condition: Callable[[], ResultT | None]) -> ResultT:
    """Poll `condition`, and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {WAIT_TIMEOUT_S} s.")
        time.sleep(POLL_INTERVAL_S)
    return result
