from tests.support.imports import (
    CUSTOMERS_CSV,
    import_file,
    list_errors,
    list_fields,
    review_file,
)


def test_customers_start_with_their_opening_balance(shop):
    job = import_file(shop, CUSTOMERS_CSV, "customers")

    assert job["openingBalanceTotal"] == "12200.50"
    assert list_fields(shop, "contacts", "name", "kind", "balance", "availableCredit") == [
        ("Eastside Windows", "customer", "12500.50", "0.00"),
        ("Lakeview Interiors", "customer", "0.00", "0.00"),
        ("东城门窗", "customer", "-300.00", "300.00"),
    ]


def test_same_file_again_adds_no_contact_and_no_debt(shop):
    import_file(shop, CUSTOMERS_CSV, "customers")

    import_file(shop, CUSTOMERS_CSV, "customers")

    assert list_fields(shop, "contacts", "balance") == [("-300.00",), ("0.00",), ("12500.50",)]


def test_supplier_does_not_match_a_customer_of_the_same_name(shop):
    import_file(shop, f"供应商名称,期初应付\n{shop.customer['name']},(50.00)", "suppliers")

    assert list_fields(shop, "contacts", "kind", "balance") == [
        ("customer", "0.00"),
        ("supplier", "-50.00"),
    ]


def test_new_opening_balance_keeps_the_debt_of_orders(shop):
    shop.set_opening_balance("100.00")
    shop.create_order("sale", "1", "900.00")

    import_file(shop, "Name,Opening balance\neastside  windows,250", "customers")

    assert list_fields(shop, "contacts", "openingBalance", "balance") == [("250.00", "1150.00")]


def test_mobile_and_phone_columns_are_joined(shop):
    import_file(shop, "客户名称,电话,手机\n东城门窗,0319-8801234,13800138000", "customers")

    assert list_fields(shop, "contacts", "phone") == [("13800138000 / 0319-8801234",)]


def test_supplier_named_total_is_not_a_totals_row(shop):
    import_file(shop, "Name,Phone,Balance\nTotal,555-0100,40\nTotal,,40", "suppliers")

    assert list_fields(shop, "contacts", "name", "balance") == [("Total", "40.00")]


def test_repeated_name_is_an_error(shop):
    assert list_errors(review_file(shop, "客户\n张先生\n张先生", "customers")) == [
        (3, "客户", "“张先生” is also in row 2.")
    ]


def test_phone_tells_contacts_of_one_name_apart(shop):
    for phone in ["111", "222"]:
        shop.owner.post("/contacts", kind="customer", name="张先生", phone=phone)

    import_file(shop, "客户,电话,欠款\n张先生,222,80", "customers")

    assert list_fields(shop, "contacts", "phone", "balance") == [("111", "0.00"), ("222", "80.00")]


def test_row_that_matches_several_contacts_is_an_error(shop):
    for phone in ["111", "222"]:
        shop.owner.post("/contacts", kind="customer", name="张先生", phone=phone)

    assert list_errors(review_file(shop, "客户,欠款\n张先生,80", "customers")) == [
        (2, "客户", "Several of your contacts have this name. Rename one in the app.")
    ]


def test_supplier_file_is_refused_as_customers(shop):
    assert list_errors(review_file(shop, "名称,期初应付\n北方浮法,500", "customers")) == [
        (None, None, "This file has the columns of “Suppliers”, not of “Customers”.")
    ]
