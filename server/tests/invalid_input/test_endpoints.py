from base64 import b64encode
from operator import attrgetter

import pytest
from django.apps import apps
from django.db import transaction

from tests.access.endpoints import ALL_ROLES, ENDPOINTS, Endpoint
from tests.access.sample_records import create_sample_records
from tests.invalid_input.requests import RequestSender
from tests.invalid_input.schema import Input, list_inputs
from tests.invalid_input.values import list_extreme_values, list_invalid_values
from tests.support.shop import Shop

EMAIL = {"email": "mei@example.com"}
SIGN_IN_ENDPOINTS = [
    Endpoint("POST /auth/code", ALL_ROLES, EMAIL),
    Endpoint("POST /auth/verify", ALL_ROLES, EMAIL | {"code": "123456"}),
]
# The role table has every endpoint, some of them once per kind of record. The first one stays.
UNIQUE_ENDPOINTS = list(
    {endpoint.operation: endpoint for endpoint in reversed(ENDPOINTS + SIGN_IN_ENDPOINTS)}.values()
)

MALFORMED_BODIES = [
    *(("application/json", body) for body in [b"{", b"[]", b"null", b'"x"', b"\xff", b"[" * 5000]),
    ("application/json", rb'{"clientId": "\ud800", "email": "\ud800"}'),
    ("multipart/form-data", b"x"),
    ("multipart/form-data; boundary=x", b"--x\r\n"),
    ("text/plain", b"{}"),
]


def for_each_endpoint(has_input=lambda input: True):
    endpoints = [item for item in UNIQUE_ENDPOINTS if any(map(has_input, list_inputs(item)))]
    return pytest.mark.parametrize("endpoint", endpoints, ids=attrgetter("operation"))


def read_all_rows():
    return {model: list(model.objects.order_by("pk").values()) for model in apps.get_models()}


def is_refusal(status_code):
    return 400 <= status_code < 500


@pytest.fixture(scope="module")
def shared_sender(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        shop = Shop()
        yield RequestSender(shop.owner.token, create_sample_records(shop))
        transaction.set_rollback(True)


@pytest.fixture
def sender(shared_sender, db, settings):
    settings.AUTH_IP_RATE_LIMIT = "1000/m"
    return shared_sender


@for_each_endpoint()
def test_invalid_values_are_refused_and_change_nothing(sender, endpoint):
    rows = read_all_rows()

    failures = [
        (input.keys, value, status_code)
        for input in list_inputs(endpoint)
        for value in list_invalid_values(input)
        if not is_refusal(status_code := sender.send_value(endpoint, input, value))
    ]

    assert failures == []
    assert read_all_rows() == rows


@for_each_endpoint()
def test_extreme_values_cause_no_server_error(sender, endpoint):
    failures = [
        (input.keys, value)
        for input in list_inputs(endpoint)
        for value in list_extreme_values(input)
        if sender.send_value_and_roll_back(endpoint, input, value) >= 500
    ]

    assert failures == []


@for_each_endpoint(lambda input: input.location in ("json", "form"))
def test_malformed_bodies_are_refused(sender, endpoint):
    status_codes = {sender.send_body(endpoint, *body) for body in MALFORMED_BODIES}

    assert status_codes == {400, 415}


@for_each_endpoint(lambda input: input.keys == ("cursor",))
def test_cursors_with_an_invalid_position_are_refused(sender, endpoint):
    input = Input("query", ("cursor",), {}, is_required=False)
    positions = [b"p=x", b"p=%00", b"p=2027-02-30", b"p=0001-01-01T00:00%2B23:59", b"o=-1"]

    status_codes = {
        sender.send_value_and_roll_back(endpoint, input, b64encode(item)) for item in positions
    }

    assert status_codes == {400}


@pytest.mark.parametrize(
    "endpoint",
    [endpoint for endpoint in ENDPOINTS if endpoint.values.get("parameters")],
    ids=lambda endpoint: endpoint.values["type"],
)
def test_invalid_export_parameters_are_refused(sender, endpoint):
    # The schema does not describe these, because they depend on the export's type.
    status_codes = {
        sender.send_value(endpoint, Input("json", ("parameters", name), {}, True), value)
        for name in endpoint.values["parameters"]
        for value in ["x", None, [{}]]
    }

    assert status_codes == {400}
