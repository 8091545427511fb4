"""Production entry point: `uvicorn aangan.main:app` and `celery -A aangan.main:worker`."""

from asgi_correlation_id import CorrelationIdMiddleware

from aangan.app import create_app
from aangan.production.logs import configure_logging
from aangan.production.middleware import RequestTelemetryMiddleware
from aangan.production.settings import ProductionSettings
from aangan.providers import Providers
from aangan.providers.mail import SmtpMailSender, SmtpSettings
from aangan.settings import load_settings
from aangan.worker import create_worker

configure_logging()

settings = load_settings(ProductionSettings)
providers = Providers(
    sms_sender=settings.sms_sender(),
    push_sender=settings.push_sender() if settings.push_sender else None,
    mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
    kyc_provider=settings.kyc_provider() if settings.kyc_provider else None,
)

app = create_app(settings, providers)
app.add_middleware(RequestTelemetryMiddleware)
app.add_middleware(CorrelationIdMiddleware)

worker = create_worker(settings, providers)
# By default Celery exits after 100 failed connection attempts.
worker.conf.broker_connection_max_retries = None
# The default scheduler keeps a state file in the working directory.
worker.conf.beat_scheduler = "celery.beat:Scheduler"
