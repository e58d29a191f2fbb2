import pytest

from tests.support.api_client import ApiError
from tests.support.exports import download_pdf_text


@pytest.fixture
def order(shop):
    """30 sheets at 180.00, of which 10 are shipped."""
    shop.scan_in("50", "130.00")
    return shop.fulfill_order(shop.create_order("sale", "30", "180.00"), "10")


def update_customer(shop, **fields):
    shop.owner.patch(f"/contacts/{shop.customer['id']}", **fields)


def read_last_note(client, order, **parameters):
    fulfillment_id = order["events"][-1]["id"]
    return download_pdf_text(client, "delivery_note", fulfillmentId=fulfillment_id, **parameters)


def test_note_names_company_contact_and_address(shop, order):
    update_customer(shop, person="Wang Lei", phone="13800138000", address="6 Dock Road")

    assert read_last_note(shop.owner, order).startswith(
        "Harbour Glass Delivery note SO-20270115-001-1"
        " Deliver to Eastside Windows Wang Lei · 13800138000 6 Dock Road"
    )


def test_note_has_no_prices_by_default(shop, order):
    assert (
        "2440 × 1830 10 44.652 669.8 Total 10 44.652 669.8 Shipped by Driver Received by Date"
    ) in read_last_note(shop.owner, order)


def test_note_has_the_shipped_amount_once_prices_are_chosen(shop, order):
    update_customer(shop, showsPricesOnDeliveryNote=True)

    assert "壹仟捌佰元整 Total CN¥1,800.00" in read_last_note(shop.owner, order)


def test_warehouse_role_never_gets_prices(shop, order):
    update_customer(shop, showsPricesOnDeliveryNote=True)

    assert ".00" not in read_last_note(shop.add_member("warehouse"), order)


def test_hides_prices_overrides_the_customer_setting(shop, order):
    update_customer(shop, showsPricesOnDeliveryNote=True)

    assert ".00" not in read_last_note(shop.owner, order, hidesPrices=True)


def test_second_shipment_has_the_next_number(shop, order):
    order = shop.fulfill_order(order, "20")

    assert "送货单 SO-20270115-001-2" in read_last_note(shop.owner, order, language="zh")


def test_reversed_shipment_is_marked(shop, order):
    shop.reverse_fulfillment(order)

    assert "SO-20270115-001-1 Delivery reversed" in read_last_note(shop.owner, order)


def test_goods_receipt_has_no_delivery_note(shop):
    with pytest.raises(ApiError, match="400 invalid_input: Only a shipment to a customer"):
        read_last_note(shop.owner, shop.receive_purchase("5", "130.00"))
