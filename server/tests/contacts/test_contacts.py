from tests.support.assertions import assert_fields, expect_refusal


def edit_customer(shop, **changes):
    return shop.owner.patch(f"/contacts/{shop.customer['id']}", **changes)


def test_new_contact_has_no_balance(shop):
    assert_fields(shop.customer, openingBalance="0.00", balance="0.00", availableCredit="0.00")


def test_list_filters_by_kind(shop):
    shop.owner.post("/contacts", kind="customer", name="Buyer")
    shop.owner.post("/contacts", kind="supplier", name="Seller")

    contacts = shop.owner.get("/contacts", kind="supplier")["results"]

    assert [contact["name"] for contact in contacts] == ["Seller"]


def test_older_edit_is_ignored(shop):
    contact = edit_customer(shop, name="Old", updatedAt="2020-01-01T00:00:00Z")

    assert contact["name"] == "Eastside Windows"


def test_order_does_not_outdate_queued_edit(shop):
    shop.create_order("sale")

    contact = edit_customer(shop, name="New", updatedAt=shop.customer["updatedAt"])

    assert contact["name"] == "New"


def test_delete_removes_unreferenced_contact(shop):
    shop.owner.delete(f"/contacts/{shop.customer['id']}")

    assert shop.owner.get("/contacts")["results"] == []


def test_delete_archives_referenced_contact(shop):
    shop.record_receipt(shop.create_order("sale", "1", "100.00"), "100.00")

    assert shop.owner.delete(f"/contacts/{shop.customer['id']}")["archived"] is True


def test_contact_with_balance_cannot_be_archived(shop):
    shop.create_order("sale", "1", "100.00")
    message = "Eastside Windows has a balance of 100.00, so it cannot be archived."

    with expect_refusal(shop, f"409 has_balance: {message}"):
        edit_customer(shop, archived=True)


def test_archived_contact_can_be_restored(shop):
    edit_customer(shop, archived=True)

    assert edit_customer(shop, archived=False)["archived"] is False


def test_archived_contact_is_restored_when_it_gains_balance(shop):
    receipt = shop.record_receipt(shop.create_order("sale", "1", "100.00"), "100.00")
    edit_customer(shop, archived=True)

    shop.void_entry(receipt)

    assert_fields(shop.get_contact(shop.customer), archived=False, balance="100.00")


def test_last_price_comes_from_latest_confirmed_order(shop):
    shop.create_order("sale", "1", "175.00", date="2026-03-02")
    shop.create_order("sale", "1", "180.00", date="2026-03-01")
    shop.create_order("sale", "1", "160.00", date="2026-03-03", status="draft")

    [last_price] = shop.owner.get(f"/contacts/{shop.customer['id']}/last-prices")["results"]

    assert_fields(last_price, unitPrice="175.00", priceUnit="sheet", date="2026-03-02")
