"""The Celery application: the background jobs and their schedule. Every job is idempotent."""

import logging.config

from celery import Celery, signals
from celery.schedules import crontab

from cairnbook.config import Settings
from cairnbook.database import open_checked_engine
from cairnbook.errors import OperatorError
from cairnbook.regions.remote_import import refresh_regions
from cairnbook.serving import LOG_CONFIG
from cairnbook.tiles.maintenance import expire_tile_cache, prerender_tiles
from cairnbook.upstream.cell_cache import expire_cached_cells

# Times are in UTC.
SCHEDULE_BY_TASK_NAME = {
    "refresh_regions": crontab(hour=3, minute=30),
    "prerender_tiles": crontab(minute=15),
    "expire_caches": crontab(minute=0),
}


def create_celery_app(settings: Settings) -> Celery:
    """Create the application. Each task opens its own engine, since connections do not survive a fork."""
    if settings.redis_url is None:
        raise OperatorError("Background jobs need Redis: set REDIS_URL, as in redis://localhost:6379/0.")
    app = Celery("cairnbook", broker=settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        beat_schedule={
            name: {"task": name, "schedule": when} for name, when in SCHEDULE_BY_TASK_NAME.items()
        },
        beat_schedule_filename=str(settings.data_directory / "schedule"),
        worker_prefetch_multiplier=1,
        # A new process per task returns an import's memory to the system.
        worker_max_tasks_per_child=1,
    )

    @app.task(name="refresh_regions", shared=False)
    def run_region_refresh() -> None:
        with open_checked_engine(settings.database_url) as engine:
            refresh_regions(engine, settings)
        run_tile_prerendering.delay()

    @app.task(name="prerender_tiles", shared=False)
    def run_tile_prerendering() -> None:
        with open_checked_engine(settings.database_url) as engine:
            prerender_tiles(engine, settings)

    @app.task(name="expire_caches", shared=False)
    def run_cache_expiry() -> None:
        with open_checked_engine(settings.database_url) as engine:
            expire_tile_cache(engine, settings)
            expire_cached_cells(engine)

    return app


@signals.setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    """Replace Celery's log set-up with the API's, whose tracebacks omit exception messages."""
    logging.config.dictConfig(LOG_CONFIG)
    for logger_name in ("celery.apps.worker", "celery.app.trace", "celery.beat"):
        logging.getLogger(logger_name).setLevel(logging.INFO)
