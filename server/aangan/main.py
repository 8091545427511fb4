"""Production entry point: `uvicorn aangan.main:app` and `celery -A aangan.main:worker`."""

from collections.abc import Callable

from pydantic import ImportString

from aangan.app import create_app
from aangan.providers import Providers
from aangan.providers.mail import SmtpMailSender, SmtpSettings
from aangan.providers.push import PushSender
from aangan.providers.sms import SmsSender
from aangan.settings import Settings
from aangan.worker import create_worker


class ProductionSettings(Settings):
    """Adds the import paths (`package.module:factory`) of the provider implementations."""

    sms_sender: ImportString[Callable[[], SmsSender]]
    push_sender: ImportString[Callable[[], PushSender]] | None = None


settings = ProductionSettings()
providers = Providers(
    sms_sender=settings.sms_sender(),
    push_sender=settings.push_sender() if settings.push_sender else None,
    mail_sender=SmtpMailSender(SmtpSettings()),
)

app = create_app(settings, providers)
worker = create_worker(settings, providers)
