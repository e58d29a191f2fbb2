import logging
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from panebook.accounts import tasks
from tests.support.api_client import ApiClient, ApiError


@pytest.fixture
def stop_broker(monkeypatch):
    apply_async = Mock(side_effect=OperationalError)
    return lambda: monkeypatch.setattr(tasks.deliver_mail, "apply_async", apply_async)


def test_code_mail_follows_accept_language(db, mailoutbox):
    ApiClient(**{"Accept-Language": "zh"}).post("/auth/code", email="mei@example.com")

    assert "验证码" in mailoutbox[0].subject


def test_sign_in_says_that_the_mail_queue_is_down(request_code, stop_broker):
    stop_broker()

    with pytest.raises(ApiError, match="503 mail_unavailable: Email cannot be sent right now"):
        request_code()


def test_earlier_code_stays_valid_when_the_mail_queue_is_down(
    request_code, verify_code, stop_broker
):
    code = request_code()
    stop_broker()
    with pytest.raises(ApiError, match="503 mail_unavailable"):
        request_code()

    assert verify_code(code)["members"] == []


def test_failed_delivery_is_retried(monkeypatch):
    send_mail = Mock(side_effect=[SMTPServerDisconnected, 1])
    monkeypatch.setattr(tasks, "send_mail", send_mail)

    tasks.deliver_mail.apply(("mei@example.com", "Subject", "Body"), throw=False)

    assert send_mail.call_count == 2


def test_logs_hold_no_code_or_token(request_code, verify_code, caplog):
    caplog.set_level(logging.DEBUG)
    code = request_code()
    token = verify_code(code)["token"]

    ApiClient(token).send("get", "/sync")

    assert [secret for secret in [f"is {code}", token] if secret in caplog.text] == []
