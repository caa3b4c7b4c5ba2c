"""Streams large files to disk, with progress."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path

import httpx
from pydantic import HttpUrl
from rich.progress import Progress

from cairnbook.config import Settings
from cairnbook.errors import OperatorError
from cairnbook.regions.importer import create_work_directory
from cairnbook.upstream.http import create_user_agent

# Applies to each socket operation, not to the whole download.
DOWNLOAD_TIMEOUT_S = 60


class DownloadNotFoundError(OperatorError):
    """The server responded with status 404."""


class Downloader:
    """Downloads files into one directory."""

    def __init__(self, client: httpx.Client, output_directory: Path, progress: Progress) -> None:
        self._client = client
        self._output_directory = output_directory
        self._progress = progress

    def download_file(self, base_url: HttpUrl, relative_path: str) -> Path:
        """Download `relative_path` from under `base_url`, and return the local path."""
        url = httpx.URL(f"{str(base_url).rstrip('/')}/{relative_path}")
        output_path = self._output_directory / Path(relative_path).name
        failure = f"Cannot download {url.copy_with(userinfo=b'')}"
        try:
            with self._client.stream("GET", url) as response:
                if response.status_code == HTTPStatus.NOT_FOUND:
                    raise DownloadNotFoundError(f"{failure}: HTTP status 404.")
                if response.status_code != HTTPStatus.OK:
                    raise OperatorError(f"{failure}: HTTP status {response.status_code}.")
                self._save_body(response, output_path)
        except httpx.HTTPError as error:
            raise OperatorError(f"{failure}: {type(error).__name__} ({error}).") from error
        return output_path

    def _save_body(self, response: httpx.Response, output_path: Path) -> None:
        size_bytes = int(response.headers.get("Content-Length", 0))
        task_id = self._progress.add_task(output_path.name, total=size_bytes or None)
        with output_path.open("wb") as output:
            for chunk in response.iter_bytes():
                output.write(chunk)
                self._progress.update(task_id, completed=response.num_bytes_downloaded)
        self._progress.update(task_id, total=response.num_bytes_downloaded)


@contextmanager
def open_downloader(settings: Settings, progress: Progress) -> Iterator[Downloader]:
    """Yield a downloader whose files are deleted afterwards."""
    headers = {"User-Agent": create_user_agent(settings)}
    with (
        create_work_directory(settings.data_directory) as output_directory,
        httpx.Client(timeout=DOWNLOAD_TIMEOUT_S, follow_redirects=True, headers=headers) as client,
    ):
        yield Downloader(client, output_directory, progress)
