import os
import subprocess
import uuid

import pytest
import redis
from rich.progress import Progress

from cairnbook.regions.remote_import import import_remote_region
from cairnbook.worker import create_celery_app
from dev.processes import COMMAND_PATH, create_environment, wait_until
from tests.download_server import REGION_NAME
from tests.region_files import backdate_regions

REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


@pytest.fixture
def celery_app(settings):
    settings.redis_url = REDIS_URL
    settings.redis_key_prefix = f"cairnbook-test-{uuid.uuid4().hex}:"
    with create_celery_app(settings) as app:
        yield app


@pytest.fixture
def worker_process(celery_app, settings, download_server):
    command = [COMMAND_PATH, "worker", "--concurrency=1"]
    with redis.Redis.from_url(REDIS_URL) as redis_client:
        redis_client.ping()
        with subprocess.Popen(command, env=create_environment(settings)) as process:
            yield process
            process.terminate()
        for key in redis_client.scan_iter(f"{settings.redis_key_prefix}*"):
            redis_client.delete(key)


def request_peak_names(client):
    return [poi["name"] for poi in client.get("/pois?bbox=9.94,47.44,9.96,47.46").json()["pois"]]


def test_every_scheduled_task_is_registered(celery_app):
    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names == {name for name in celery_app.tasks if not name.startswith("celery.")}


@pytest.mark.redis
def test_worker_prerenders_refreshes_and_then_expires_the_old_tiles(
    worker_process, celery_app, engine, settings, client, download_server
):
    import_remote_region(engine, settings, REGION_NAME, Progress(disable=True))
    tile_directory = settings.data_directory / "tiles"

    celery_app.send_task("prerender_tiles")
    wait_until(lambda: any(tile_directory.glob("*/base/10/*/*")))
    [old_version_directory] = tile_directory.iterdir()

    download_server.publish_extract("Renamed")
    backdate_regions(engine, days=8)
    celery_app.send_task("refresh_regions")
    wait_until(lambda: request_peak_names(client) == ["Renamed"])

    celery_app.send_task("expire_caches")
    wait_until(lambda: not old_version_directory.exists())
