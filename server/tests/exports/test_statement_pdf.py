import pytest

from panebook.reports.statement import changes
from tests.support.assertions import assert_fields
from tests.support.exports import download_pdf_text
from tests.support.reports import JANUARY


def read_statement(client, contact):
    return download_pdf_text(client, "statement", contactId=contact["id"], **JANUARY)


def post_statement(shop):
    parameters = {"contactId": shop.customer["id"], **JANUARY}
    return shop.owner.post("/exports", type="statement", parameters=parameters)


@pytest.fixture
def statement_text(shop):
    shop.set_opening_balance("200.00")
    shop.scan_in("50", "130.00")
    order = shop.fulfill_order(shop.create_order("sale", "30", "180.00"), "10")
    shop.record_receipt(order, "500.00", note="Slow payer")
    return read_statement(shop.owner, shop.customer)


def test_rows_have_deliveries_and_a_running_balance(statement_text):
    assert (
        "1 Jan 2027 Opening balance 200.00"
        " 15 Jan 2027 Order · SO-20270115-001"
        " Delivered 15 Jan 2027 · SO-20270115-001-1 · 1,800.00 5,400.00 5,600.00"
        " 15 Jan 2027 Receipt · SO-20270115-001 Cash 500.00 5,100.00"
        " Total 5,400.00 500.00 5,100.00"
    ) in statement_text


def test_closing_balance_is_split_by_delivery(statement_text):
    assert (
        "Closing balance CN¥5,100.00 For goods delivered CN¥1,500.00 Not yet delivered CN¥3,600.00"
    ) in statement_text


def test_note_of_a_receipt_is_not_printed(statement_text):
    assert "Slow payer" not in statement_text


def test_file_name_shortens_a_long_contact_name(shop):
    shop.owner.patch(f"/contacts/{shop.customer['id']}", name="东\n" + "玻" * 198)

    expected_name = f"Statement 东 {'玻' * 38} 2027-01-01 – 2027-01-31.pdf"
    assert post_statement(shop)["fileName"] == expected_name


def test_statement_over_the_row_limit_fails_with_advice(shop, monkeypatch):
    monkeypatch.setattr(changes, "MAX_ROW_COUNT", 2)
    for _ in range(3):
        shop.create_order("sale")

    assert_fields(
        post_statement(shop),
        status="failed",
        errorMessage="A statement holds up to 2 entries. Choose a shorter period.",
    )
