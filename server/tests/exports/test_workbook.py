import datetime
import io
from unittest.mock import patch

import pytest
import time_machine
from openpyxl import load_workbook

from tests.support.exports import download_export
from tests.support.imports import CUSTOMERS_CSV, PRODUCTS_CSV, import_file, list_fields
from tests.support.shop import Shop

PRODUCT_FIELD_NAMES = [
    *["sku", "name", "barcode", "category", "glassType", "thicknessMm", "widthMm", "heightMm"],
    *["unit", "purchasePrice", "purchasePriceUnit", "salePrice", "salePriceUnit", "lowStock"],
    "archived",
]


def export_workbook(shop, language="en"):
    return download_export(shop.owner, "workbook", language).content


def load_sheets(shop):
    return load_workbook(io.BytesIO(export_workbook(shop)))


def read_column(sheet, header):
    [cells] = [column for column in sheet.columns if column[0].value == header]
    return [cell.value for cell in cells[1:]]


def test_workbook_has_a_row_for_each_record_of_this_company_only(shop):
    for company in [shop, Shop()]:
        company.receive_purchase("50", "120.00")
        company.record_receipt(company.ship_sale("30", "180.00"), "400.00")

    assert {sheet.title: sheet.max_row - 1 for sheet in load_sheets(shop)} == {
        "Products": 1,
        "Customers": 1,
        "Suppliers": 1,
        "Stock levels": 1,
        "Movements": 2,
        "Orders": 2,
        "Order lines": 2,
        "Order history": 5,
        "Order history lines": 2,
        "Finance entries": 1,
        "Warehouses": 1,
        "Team": 1,
        "Company": 1,
    }


@pytest.mark.parametrize(
    "text", ["0050000463916", "=1+1", "{=A1}", "@SUM(A1)", "https://example.com", "<r>a & b</r>"]
)
def test_text_stays_text(shop, text):
    shop.create_product(name=text)

    cell = load_sheets(shop)["Products"]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_figures_are_numbers(shop):
    shop.receive_purchase("50", "120.50")

    assert read_column(load_sheets(shop)["Stock levels"], "Average cost") == [120.5]


@time_machine.travel(datetime.datetime(2027, 1, 31, 23, 30, tzinfo=datetime.UTC), tick=False)
def test_timestamps_are_in_the_time_zone_of_the_company(db):
    shop = Shop(timeZone="Asia/Shanghai")
    shop.scan_in("1")

    [timestamp] = read_column(load_sheets(shop)["Movements"], "Entered at")

    assert str(timestamp) == "2027-02-01 07:30:00"


def test_rows_past_the_sheet_limit_continue_on_further_sheets(shop):
    for name in "ABCDE":
        shop.create_product(name=name)

    with patch("panebook.exports.workbook.writer.MAX_SHEET_ROW_COUNT", 3):
        sheets = load_sheets(shop).worksheets[:3]

    assert {sheet.title: read_column(sheet, "Name") for sheet in sheets} == {
        "Products": ["A", "B"],
        "Products 2": ["C", "D"],
        "Products 3": ["E"],
    }


@pytest.mark.parametrize("language", ["en", "zh"])
def test_products_import_into_a_new_company_unchanged(shop, language):
    import_file(shop, PRODUCTS_CSV)
    shop.create_product(name="=Wired _x0041_", sku="007", glassType="Wired", salePriceUnit="m2")
    shop.create_product(name="Total", sku="N/A", category="a\r\nb", thicknessMm="0", lowStock="1.5")
    shop.owner.patch(f"/products/{shop.create_product()['id']}", archived=True)
    shop.scan_in("1", "100.00")
    shop.scan_in("2", "200.00", warehouseId=shop.create_warehouse()["id"])
    new_shop = Shop()

    import_file(new_shop, export_workbook(shop, language))

    expected_products = list_fields(shop, "products", *PRODUCT_FIELD_NAMES)
    assert list_fields(new_shop, "products", *PRODUCT_FIELD_NAMES) == expected_products
    assert list_fields(new_shop, "stockLevels", "qty", "stockValue") == [
        ("1200.000", "1440000.00"),
        ("223.260", "13842.12"),
        ("3.000", "500.00"),
        ("50.000", "6025.00"),
    ]


@pytest.mark.parametrize("language", ["en", "zh"])
def test_customers_import_into_a_new_company(shop, language):
    import_file(shop, CUSTOMERS_CSV, "customers")
    field_names = ["name", "person", "phone", "address", "openingBalance"]
    new_shop = Shop()

    import_file(new_shop, export_workbook(shop, language), "customers")

    expected_contacts = list_fields(shop, "contacts", *field_names)
    assert list_fields(new_shop, "contacts", *field_names) == expected_contacts


def test_import_into_the_same_company_does_not_double_its_stock(shop):
    shop.scan_in("50", warehouseId=shop.create_warehouse()["id"])

    job = import_file(shop, export_workbook(shop))

    assert job["rowCounts"]["unchanged"] == 1
    assert list_fields(shop, "stockLevels", "qty") == [("50.000",)]
