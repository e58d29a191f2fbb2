from datetime import timedelta

import pytest
from django.utils import timezone

from tests.support.api_client import ApiError


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


@pytest.fixture
def fail_verification(request_code, verify_code):
    """Return a function that requests a code, enters wrong ones and returns the right one."""

    def enter_wrong_codes(attempt_count):
        code = request_code()
        wrong_code = f"{(int(code) + 1) % 10**6:06d}"
        for _ in range(attempt_count):
            with pytest.raises(ApiError, match="400 wrong_code"):
                verify_code(wrong_code)
        return code

    return enter_wrong_codes


def test_four_wrong_codes_do_not_lock_the_email(fail_verification, verify_code):
    assert verify_code(fail_verification(4))["members"] == []


def test_fifth_wrong_code_locks_out_the_right_one(fail_verification, verify_code):
    code = fail_verification(5)

    with pytest.raises(ApiError, match=r"429 email_locked: .* 15 min"):
        verify_code(code)


def test_new_code_does_not_reset_the_failure_count(fail_verification, verify_code):
    fail_verification(3)
    code = fail_verification(2)

    with pytest.raises(ApiError, match="429 email_locked"):
        verify_code(code)


def test_lock_holds_until_its_last_second(
    fail_verification, request_code, verify_code, time_machine
):
    fail_verification(5)
    time_machine.shift(timedelta(minutes=14, seconds=59))

    with pytest.raises(ApiError, match="429 email_locked"):
        verify_code(request_code())


def test_lock_ends_after_fifteen_minutes(
    fail_verification, request_code, verify_code, time_machine
):
    fail_verification(5)
    time_machine.shift(timedelta(minutes=15))

    assert verify_code(request_code())["members"] == []


def test_code_requests_are_limited_per_address(request_code, settings):
    settings.AUTH_IP_RATE_LIMIT = "1/m"
    request_code("mei@example.com")

    with pytest.raises(ApiError, match="429 rate_limited"):
        request_code("lin@example.com")


def test_code_requests_are_limited_per_email(request_code, settings):
    settings.AUTH_IP_RATE_LIMIT = "100/m"
    for _ in range(30):
        request_code()

    with pytest.raises(ApiError, match="429 rate_limited"):
        request_code()
