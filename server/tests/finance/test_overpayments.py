from tests.support.assertions import assert_fields

OVERPAYMENT = {"isPrepayment": True, "settlesDebts": True}


def test_overpayment_settles_order_and_credits_only_excess(shop, sale):
    shop.record_receipt(sale, "1000.00", **OVERPAYMENT)

    assert_fields(shop.get_order(sale), paid="900.00", outstandingAmount="0.00")
    assert_fields(shop.get_contact(shop.customer), balance="-100.00", availableCredit="100.00")


def test_overpayment_is_one_prepayment_without_order_id(shop, sale):
    shop.record_receipt(sale, "1000.00", **OVERPAYMENT)

    [entry] = shop.owner.get("/finance-entries")["results"]

    assert_fields(entry, amount="1000.00", isPrepayment=True, orderId=None)


def test_overpayment_without_order_settles_every_debt(shop):
    shop.set_opening_balance("200.00")
    order = shop.create_order("sale", "10", "90.00")

    shop.create_entry("receipt", "1150.00", contactId=shop.customer["id"], **OVERPAYMENT)

    assert shop.get_order(order)["outstandingAmount"] == "0.00"
    assert shop.get_contact(shop.customer)["availableCredit"] == "50.00"


def test_excess_on_an_order_lowers_opening_balance(shop):
    shop.set_opening_balance("500.00")
    order = shop.create_order("sale", "10", "90.00")

    shop.record_receipt(order, "1000.00", **OVERPAYMENT)

    assert shop.get_order(order)["outstandingAmount"] == "0.00"
    assert shop.get_contact(shop.customer)["openingOutstandingAmount"] == "400.00"


def test_void_of_overpayment_restores_debt_and_removes_credit(shop, sale):
    shop.void_entry(shop.record_receipt(sale, "1000.00", **OVERPAYMENT))

    assert shop.get_order(sale)["outstandingAmount"] == "900.00"
    assert_fields(shop.get_contact(shop.customer), balance="900.00", availableCredit="0.00")
