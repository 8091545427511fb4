"""Dev entry point: the production app and worker with fake providers and the `/dev` routes."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from celery.beat import Scheduler, Service
from celery.contrib.testing.worker import start_worker
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from aangan.app import create_app
from aangan.context import AppContext
from aangan.providers import Providers
from aangan.worker import create_worker
from dev.fakes import FakeMailSender, FakePushSender, FakeSmsSender
from dev.kyc.provider import FakeKycProvider
from dev.kyc.router import create_kyc_router
from dev.router import create_dev_router
from dev.settings import DevSettings
from dev.token_adapter import QueryTokenMiddleware


def create_dev_app(settings: DevSettings) -> FastAPI:
    sms_sender = FakeSmsSender()
    push_sender = FakePushSender()
    kyc_provider = FakeKycProvider()
    providers = Providers(
        sms_sender=sms_sender,
        push_sender=push_sender,
        mail_sender=FakeMailSender(),
        kyc_provider=kyc_provider,
    )
    app = create_app(settings, providers)
    app.include_router(create_dev_router(sms_sender, push_sender))
    app.include_router(create_kyc_router(kyc_provider))
    # The screenshot script loads the app in a browser, from another local port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.add_middleware(QueryTokenMiddleware)
    return app


@contextmanager
def run_worker_threads(context: AppContext) -> Iterator[None]:
    """Run Celery's worker and scheduler in this process, so that they share the API's fakes."""
    worker = create_worker(context.settings, context.providers)
    worker.conf.broker_transport_options = {"polling_interval": 0.2}
    with start_worker(worker, loglevel="WARNING", perform_ping_check=False):
        Thread(target=Service(worker, scheduler_cls=Scheduler).start, daemon=True).start()
        yield
