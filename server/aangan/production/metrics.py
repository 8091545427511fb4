"""Prometheus metrics. `aangan.serve` publishes them on a port of their own."""

import asyncio
from collections.abc import Iterator

from prometheus_client import CollectorRegistry, Counter, Histogram
from prometheus_client.core import GaugeMetricFamily, Metric
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from sqlalchemy import NullPool, func, select
from sqlalchemy.exc import DBAPIError

from aangan.clock import get_current_time
from aangan.database import create_engine, create_session_factory
from aangan.models import OutboxMail, OutboxPush, OutboxRecord

QUERY_TIMEOUT_SECONDS = 5
OUTBOX_MODELS: dict[str, type[OutboxRecord]] = {"push": OutboxPush, "mail": OutboxMail}

REQUEST_COUNT = Counter(
    "aangan_http_requests", "Completed HTTP requests", ["method", "route", "status"]
)
REQUEST_DURATION = Histogram(
    "aangan_http_request_duration_seconds", "Duration of HTTP requests", ["method", "route"]
)
SOCKET_HANDSHAKE_COUNT = Counter("aangan_socket_handshakes", "Attempts to open a socket")


class DatabaseCollector(Collector):
    """Reads the outbox backlog on each scrape. It grows if the worker or a provider is down."""

    def __init__(self, database_url: str) -> None:
        # Each scrape runs in a new event loop, so connections cannot be pooled.
        engine = create_engine(database_url, poolclass=NullPool)
        self.session_factory = create_session_factory(engine)

    def collect(self) -> Iterator[Metric]:
        try:
            yield from asyncio.run(self.query_outbox_metrics())
            is_up = True
        except (OSError, DBAPIError):
            is_up = False
        yield GaugeMetricFamily("aangan_database_up", "1 if the database answers", is_up)

    async def query_outbox_metrics(self) -> list[Metric]:
        record_counts = GaugeMetricFamily(
            "aangan_outbox_records", "Undelivered outbox records", labels=["kind"]
        )
        ages = GaugeMetricFamily(
            "aangan_outbox_oldest_age_seconds", "Age of the oldest outbox record", labels=["kind"]
        )
        now = get_current_time()
        async with asyncio.timeout(QUERY_TIMEOUT_SECONDS), self.session_factory() as session:
            for kind, model in OUTBOX_MODELS.items():
                statement = select(func.count(), func.coalesce(func.min(model.created_at), now))
                record_count, oldest_created_at = (await session.execute(statement)).one()
                record_counts.add_metric([kind], record_count)
                ages.add_metric([kind], (now - oldest_created_at).total_seconds())
        return [record_counts, ages]


def create_metrics_registry(multiprocess_directory: str, database_url: str) -> CollectorRegistry:
    """Sum the metrics that every API process writes to `multiprocess_directory`."""
    registry = CollectorRegistry()
    MultiProcessCollector(registry, multiprocess_directory)  # type: ignore[no-untyped-call]
    registry.register(DatabaseCollector(database_url))
    return registry
