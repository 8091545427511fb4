"""The Celery application and its schedule. Every task finds its work in the database."""

import asyncio
from collections.abc import Callable, Coroutine
from datetime import timedelta

from celery import Celery
from sqlalchemy import NullPool

from aangan.account.tasks import erase_detached_accounts
from aangan.agreements.tasks import end_overdue_agreements
from aangan.auth.tasks import delete_stale_otp_records
from aangan.context import AppContext
from aangan.database import QUERY_TIMEOUT_ARGUMENTS, create_engine, create_session_factory
from aangan.hiring.tasks import expire_jobs
from aangan.jobs.tasks import send_expiry_reminders, send_job_alerts
from aangan.kyc.tasks import delete_stale_kyc_rejections, poll_pending_kyc_attempts
from aangan.media.tasks import delete_unused_media
from aangan.moderation.tasks import delete_expired_reports
from aangan.notifications.tasks import deliver_pushes
from aangan.operators.tasks import delete_stale_operator_records
from aangan.outbox.tasks import deliver_mails
from aangan.providers import Providers
from aangan.settings import Settings

TaskFunction = Callable[[AppContext], Coroutine[None, None, None]]

TASK_INTERVALS: dict[TaskFunction, timedelta] = {
    deliver_pushes: timedelta(seconds=2),
    deliver_mails: timedelta(seconds=2),
    poll_pending_kyc_attempts: timedelta(seconds=5),
    send_job_alerts: timedelta(seconds=10),
    expire_jobs: timedelta(minutes=1),
    send_expiry_reminders: timedelta(minutes=10),
    end_overdue_agreements: timedelta(hours=1),
    delete_stale_otp_records: timedelta(hours=1),
    delete_stale_kyc_rejections: timedelta(hours=1),
    delete_stale_operator_records: timedelta(hours=1),
    erase_detached_accounts: timedelta(hours=1),
    delete_expired_reports: timedelta(hours=1),
    delete_unused_media: timedelta(hours=1),
}


def create_worker(settings: Settings, providers: Providers) -> Celery:
    # Each task runs in a new event loop, and asyncpg connections cannot move between loops.
    engine = create_engine(
        settings.database_url, poolclass=NullPool, connect_args=QUERY_TIMEOUT_ARGUMENTS
    )
    context = AppContext(settings, providers, create_session_factory(engine))
    worker = Celery("aangan", broker=settings.broker_url)
    worker.conf.task_ignore_result = True
    for task_function, interval in TASK_INTERVALS.items():
        schedule_task(worker, context, task_function, interval)
    return worker


def schedule_task(
    worker: Celery, context: AppContext, task_function: TaskFunction, interval: timedelta
) -> None:
    @worker.task(name=task_function.__name__, shared=False)
    def run_task() -> None:
        asyncio.run(task_function(context))

    # A queued run expires when the next one is due, so an outage leaves no backlog of runs.
    interval_seconds = interval.total_seconds()
    worker.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)
