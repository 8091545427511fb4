import json
import logging

import pytest

from aangan.production.logs import create_json_formatter

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def json_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", create_json_formatter())


def log_chained_exception():
    try:
        try:
            raise OSError(28, "No space for Ananya")
        except OSError as error:
            raise ValueError("Invalid name Ananya") from error
    except ValueError:
        logger.exception("Operation failed")


def test_exception_messages_are_omitted(caplog):
    log_chained_exception()

    assert "Operation failed" in caplog.text
    assert "Ananya" not in caplog.text


def test_exception_is_described_with_its_cause(caplog):
    log_chained_exception()

    error, cause = json.loads(caplog.text)["exception"]
    assert (error["type"], cause["errno"]) == ("builtins.ValueError", 28)
    assert cause["frames"][0].endswith("in log_chained_exception")


def test_exception_group_lists_its_members(caplog):
    logger.error("Tasks failed", exc_info=ExceptionGroup("tasks", [KeyError("name")]))

    [group] = json.loads(caplog.text)["exception"]
    assert [member["type"] for member in group["exceptions"]] == ["builtins.KeyError"]


def test_unknown_extra_fields_are_omitted(caplog):
    logger.warning("Request", extra={"status": 200, "phone": "+919876543210"})

    assert json.loads(caplog.text).keys() & {"status", "phone"} == {"status"}
