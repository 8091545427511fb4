import pytest

from aangan.production.settings import ProductionSettings
from aangan.providers.kannel import KannelSmsSender
from aangan.providers.mail import SmtpSettings
from aangan.settings import load_settings
from dev.settings import DevSettings
from tests.support.production import PRODUCTION_VARIABLES

SECRET_NAMES = ["JWT_SECRET", "PHONE_HASH_KEY"]
DEVELOPMENT_SECRETS = [
    DevSettings.model_fields[name.lower()].default.get_secret_value() for name in SECRET_NAMES
]


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in PRODUCTION_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_all_settings():
    load_settings(ProductionSettings).sms_sender()
    load_settings(SmtpSettings)


def capture_startup_error(capsys):
    with pytest.raises(SystemExit):
        load_all_settings()
    [line] = capsys.readouterr().err.splitlines()
    return line


@pytest.mark.parametrize("name", [*PRODUCTION_VARIABLES, "DATA_DIRECTORY", "SMTP_HOST"])
def test_missing_variable_is_named(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    assert capture_startup_error(capsys) == f"Invalid environment: {name}: Field required"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/aangan"),
        ("DATABASE_URL", "postgresql://localhost/aangan?sslmode=require"),
        ("DATA_DIRECTORY", ""),
        ("DATA_DIRECTORY", "/absent/directory"),
        ("KANNEL_DLT_ENTITY_ID", "1101&tag=1"),
        ("KANNEL_OTP_TEMPLATE", "{#var#} is your Aangan code."),
        ("KANNEL_PASSWORD", ""),
        ("PORT", "70000"),
        ("PUSH_SENDER", "absent_module:Sender"),
        ("SMS_SENDER", "math:pi"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    assert capture_startup_error(capsys).startswith(f"Invalid environment: {name}: ")


@pytest.mark.parametrize("name", SECRET_NAMES)
@pytest.mark.parametrize("secret", ["short-secret", "password" * 4, *DEVELOPMENT_SECRETS])
def test_weak_secret_is_rejected_without_being_printed(monkeypatch, capsys, name, secret):
    monkeypatch.setenv(name, secret)

    line = capture_startup_error(capsys)

    assert name in line
    assert secret not in line


def test_default_sms_sender_is_kannel():
    assert isinstance(ProductionSettings().sms_sender(), KannelSmsSender)
