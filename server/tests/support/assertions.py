from contextlib import contextmanager

import pytest

from tests.support.api_client import ApiError


def assert_fields(record, **expected_fields):
    assert {name: record[name] for name in expected_fields} == expected_fields


@contextmanager
def expect_refusal(shop, expected_error):
    """Assert that the block fails with "<status> <code>: <message>" and changes no record."""
    # The default records are created on first use, which must not happen inside the block.
    _ = shop.product, shop.customer, shop.supplier
    snapshot = shop.owner.get("/sync")
    with pytest.raises(ApiError) as refusal:
        yield refusal
    assert str(refusal.value) == expected_error
    assert shop.owner.get("/sync") == snapshot


def expect_status_refusal(shop, order, status_label):
    message = f"This is not possible for {order['number']}, whose status is: {status_label}."
    return expect_refusal(shop, f"409 invalid_order_status: {message}")
