from datetime import timedelta

import pytest
from django.utils import timezone

from panebook.accounts.models import SignInChallenge
from tests.support.api_client import ApiClient, ApiError


def test_new_user_gets_a_token_and_no_membership(request_code, verify_code):
    session = verify_code(request_code())

    assert ApiClient(session["token"]).post("/auth/memberships") == {"members": []}


def test_invitation_becomes_a_membership_in_any_letter_case(shop, request_code, verify_code):
    shop.owner.post("/members/invite", email="Mei@example.com", role="sales")

    session = verify_code(request_code("MEI@EXAMPLE.COM"), "mei@Example.com")

    assert [member["role"] for member in session["members"]] == ["sales"]


def test_known_and_unknown_emails_get_the_same_answer(shop):
    emails = [shop.owner.member["email"], "unknown@example.com"]

    assert [ApiClient().post("/auth/code", email=email) for email in emails] == [{}, {}]


def test_code_is_stored_only_as_a_hash(request_code):
    request_code()

    assert len(SignInChallenge.objects.get().code_hash) == 64


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    with pytest.raises(ApiError, match="400 wrong_code"):
        verify_code(code)


def test_code_works_only_for_its_email(request_code, verify_code):
    with pytest.raises(ApiError, match="400 wrong_code"):
        verify_code(request_code(), "lin@example.com")


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    with pytest.raises(ApiError, match="400 wrong_code"):
        verify_code(code)


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(29, 200), (31, 401)])
def test_token_lasts_thirty_days(shop, time_machine, day_count, expected_status_code):
    time_machine.move_to(timezone.now() + timedelta(days=day_count))

    assert shop.owner.send("get", "/sync").status_code == expected_status_code


def test_signing_out_on_all_devices_revokes_every_token(request_code, verify_code):
    lost_phone = ApiClient(verify_code(request_code())["token"])
    new_phone = ApiClient(verify_code(request_code())["token"])

    new_phone.post("/auth/revoke-tokens")

    with pytest.raises(ApiError, match="401 invalid_token"):
        lost_phone.post("/auth/memberships")
