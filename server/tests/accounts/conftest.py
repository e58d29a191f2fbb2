import re

import pytest

from tests.support.api_client import ApiClient

EMAIL = "mei@example.com"


@pytest.fixture
def request_code(db, mailoutbox):
    """Return a function that requests a code and reads it from the mail."""

    def request_mailed_code(email=EMAIL):
        ApiClient().post("/auth/code", email=email)
        return re.search(r"\d{6}", mailoutbox[-1].body)[0]

    return request_mailed_code


@pytest.fixture
def verify_code(db):
    return lambda code, email=EMAIL: ApiClient().post("/auth/verify", email=email, code=code)
