import json
from operator import attrgetter
from uuid import uuid4

import pytest
from django.db import transaction
from django.urls import resolve

from panebook.api.urls import urlpatterns
from tests.access.endpoints import ALL_ROLES, ENDPOINTS, PLACEHOLDER_PATTERN, PUBLIC_REQUESTS
from tests.access.sample_records import create_sample_records
from tests.support.api_client import ApiClient
from tests.support.shop import Shop


def for_each_endpoint(endpoints):
    return pytest.mark.parametrize("endpoint", list(endpoints), ids=attrgetter("request"))


class AccessFixture:
    """A company with sample records, and a client for each kind of caller."""

    def __init__(self):
        shop = Shop()
        self.record_ids = create_sample_records(shop)
        self.clients = {role: shop.add_member(role) for role in ALL_ROLES - {"owner"}}
        self.clients["owner"] = shop.owner
        self.clients["other_owner"] = Shop().owner
        self.clients["anonymous"] = ApiClient()
        self.clients["deactivated"] = shop.add_member("owner")
        shop.update_member(self.clients["deactivated"].member, active=False)

    def send_request(self, caller, endpoint):
        """Return the response to endpoint's request, whose effects are rolled back."""
        method, path, values = endpoint.build_request(self.record_ids)
        with transaction.atomic():
            response = self.clients[caller].send(method, path, **values)
            transaction.set_rollback(True)
        return response


@pytest.fixture(scope="module")
def shared_access(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        yield AccessFixture()
        transaction.set_rollback(True)


@pytest.fixture
def access(shared_access, db):
    return shared_access


def refers_to_records(endpoint):
    return PLACEHOLDER_PATTERN.search(endpoint.request + json.dumps(endpoint.values)) is not None


def test_table_lists_every_endpoint():
    routed_endpoints = {
        (method, str(pattern.pattern))
        for pattern in urlpatterns
        for method in set(pattern.callback.view_class().allowed_methods) - {"OPTIONS"}
    }
    requests = [*PUBLIC_REQUESTS, *(endpoint.request for endpoint in ENDPOINTS)]

    listed_endpoints = {
        (method, resolve(PLACEHOLDER_PATTERN.sub(str(uuid4()), path)).route)
        for method, path in map(str.split, requests)
    }

    assert listed_endpoints == routed_endpoints


@for_each_endpoint(ENDPOINTS)
def test_only_the_listed_roles_are_allowed(access, endpoint):
    status_codes = {role: access.send_request(role, endpoint).status_code for role in ALL_ROLES}

    refusals = {role: code for role, code in status_codes.items() if code >= 300}
    assert refusals == dict.fromkeys(ALL_ROLES - endpoint.roles, 403)


@for_each_endpoint(filter(refers_to_records, ENDPOINTS))
def test_records_of_another_company_are_not_found(access, endpoint):
    assert access.send_request("other_owner", endpoint).status_code == 404


@for_each_endpoint(ENDPOINTS)
def test_response_to_another_company_has_no_id_of_this_one(access, endpoint):
    response_text = access.send_request("other_owner", endpoint).text

    assert [name for name, id in access.record_ids.items() if id in response_text] == []


@for_each_endpoint(ENDPOINTS)
def test_request_without_a_token_is_unauthorized(access, endpoint):
    assert access.send_request("anonymous", endpoint).status_code == 401


def test_deactivated_member_can_use_only_the_endpoints_outside_the_company(access):
    allowed_requests = [
        endpoint.request
        for endpoint in ENDPOINTS
        if access.send_request("deactivated", endpoint).status_code != 401
    ]

    assert allowed_requests == [
        "POST /auth/memberships",
        "POST /auth/revoke-tokens",
        "POST /companies",
    ]
