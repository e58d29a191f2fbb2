import pytest

from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal


def test_order_is_draft_by_default(shop):
    order = shop.owner.post(
        "/orders",
        kind="sale",
        contactId=shop.customer["id"],
        warehouseId=shop.warehouse["id"],
        lines=[shop.build_line("10", "90.00")],
    )

    assert_fields(order, status="draft", total="900.00", paid="0.00")


def test_sale_needs_customer(shop):
    message = "Sales and receipts need a customer; purchases and payments, a supplier."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_order("sale", contactId=shop.supplier["id"])


def test_edit_replaces_all_lines(shop, draft):
    lines = [
        shop.build_line("2", "50.00", id=draft["lines"][0]["id"]),
        shop.build_line("1", "5.00"),
    ]

    order = shop.owner.patch(f"/orders/{draft['id']}", lines=lines)

    assert [line["amount"] for line in order["lines"]] == ["100.00", "5.00"]
    assert order["total"] == "105.00"


def test_edit_without_lines_keeps_them(shop, draft):
    order = shop.owner.patch(f"/orders/{draft['id']}", note="Call first")

    assert_fields(order, note="Call first", lines=draft["lines"])


def test_edit_can_confirm(shop, draft):
    assert shop.owner.patch(f"/orders/{draft['id']}", status="confirmed")["status"] == "confirmed"


def test_draft_can_be_deleted(shop, draft):
    shop.owner.delete(f"/orders/{draft['id']}")

    assert shop.owner.get("/orders")["results"] == []


def test_confirmed_order_cannot_be_edited(shop, sale):
    with expect_status_refusal(shop, sale, "Confirmed"):
        shop.owner.patch(f"/orders/{sale['id']}", note="Call first")


def test_confirmed_order_cannot_be_deleted(shop, sale):
    with expect_status_refusal(shop, sale, "Confirmed"):
        shop.owner.delete(f"/orders/{sale['id']}")


def test_order_is_confirmed_only_once(shop, sale):
    with expect_status_refusal(shop, sale, "Confirmed"):
        shop.post_order_action(sale, "confirm")


def test_confirmation_keeps_the_date_on_which_it_was_entered(shop, draft):
    [confirmation] = shop.post_order_action(draft, "confirm", date="2026-03-04")["events"]

    assert confirmation["date"] == "2026-03-04"


def test_order_saved_as_confirmed_is_confirmed_on_its_own_date(shop):
    [confirmation] = shop.create_order("sale", date="2026-03-01")["events"]

    assert confirmation["date"] == "2026-03-01"


def test_draft_does_not_count_in_balance(shop, draft):
    assert shop.get_contact(shop.customer)["balance"] == "0.00"


def test_confirmed_order_counts_in_balance(shop, sale):
    assert shop.get_contact(shop.customer)["balance"] == "900.00"


@pytest.mark.parametrize("status", ["draft", "confirmed"])
def test_cancelled_order_is_not_owed(shop, status):
    order = shop.post_order_action(shop.create_order("sale", status=status), "cancel")

    assert_fields(order, status="cancelled", outstandingAmount="0.00")
    assert shop.get_contact(shop.customer)["balance"] == "0.00"


@pytest.mark.parametrize("action", ["confirm", "cancel", "close"])
def test_cancelled_order_is_final(shop, sale, action):
    shop.post_order_action(sale, "cancel")

    with expect_status_refusal(shop, sale, "Cancelled"):
        shop.post_order_action(sale, action)


def test_partly_shipped_order_cannot_be_cancelled(shop, sale):
    shop.fulfill_order(sale, "4")
    message = "Part of SO-20260301-001 has been delivered. Close the order instead."

    with expect_refusal(shop, f"409 order_partly_fulfilled: {message}"):
        shop.post_order_action(sale, "cancel")


def test_order_can_be_cancelled_after_its_shipment_is_reversed(shop, sale):
    shop.reverse_fulfillment(shop.fulfill_order(sale, "4"))

    assert shop.post_order_action(sale, "cancel")["status"] == "cancelled"


def test_closing_cancels_remainder_and_completes_order(shop, sale):
    shop.fulfill_order(sale, "4")

    order = shop.post_order_action(sale, "close")

    assert order["status"] == "completed"
    assert_fields(order["lines"][0], qty="10.000", fulfilledQty="4.000", cancelledQty="6.000")


def test_closing_credits_remainder(shop, sale):
    shop.fulfill_order(sale, "4")

    order = shop.post_order_action(sale, "close")

    assert_fields(order, total="900.00", adjustmentAmount="-540.00", outstandingAmount="360.00")
    assert shop.get_contact(shop.customer)["balance"] == "360.00"


def test_order_without_shipment_cannot_be_closed(shop, sale):
    message = "Nothing on SO-20260301-001 has been delivered. Cancel the order instead."

    with expect_refusal(shop, f"409 nothing_fulfilled: {message}"):
        shop.post_order_action(sale, "close")


def test_completed_order_cannot_be_closed(shop, sale):
    shop.fulfill_order(sale)

    with expect_status_refusal(shop, sale, "Completed"):
        shop.post_order_action(sale, "close")


def test_history_lists_events_oldest_first(shop, sale):
    shop.record_receipt(sale, "900.00")
    shop.fulfill_order(sale, "4")

    order = shop.post_order_action(sale, "close")

    event_types = [event["type"] for event in order["events"]]
    assert event_types == ["confirmation", "payment", "fulfillment", "closing", "release"]
