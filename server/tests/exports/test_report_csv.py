import csv

import pytest

from tests.support.exports import download_export
from tests.support.reports import JANUARY


def read_rows(shop, report_name, **parameters):
    content = download_export(shop.owner, report_name, **parameters).content
    return list(csv.reader(content.decode("utf-8-sig").splitlines()))


@pytest.fixture
def sale(shop):
    shop.product = shop.create_product(sku="CF-6")
    shop.receive_purchase("50", "130.00")
    return shop.ship_sale("30", "180.00")


def test_file_starts_with_a_byte_order_mark(shop):
    assert download_export(shop.owner, "stock_value").content.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize(
    ("report_name", "group_by", "expected_lines"),
    [
        (
            "sales",
            "product",
            [
                "Product,SKU,Quantity,Unit,Amount",
                "Clear float 6 mm,CF-6,30.000,sheet,5400.00",
                "Total,,,,5400.00",
            ],
        ),
        ("purchases", "supplier", ["Supplier,Amount", "Northern Float,6500.00", "Total,6500.00"]),
        ("stock_value", None, ["Warehouse,Stock value", "Main warehouse,2600.00", "Total,2600.00"]),
        (
            "gross_profit",
            "month",
            [
                "Month,Revenue,Cost,Gross profit,Margin (%)",
                "2027-01-01 – 2027-01-31,5400.00,3900.00,1500.00,27.8",
                "Total,5400.00,3900.00,1500.00,27.8",
            ],
        ),
        ("losses", "reason", ["Reason,Amount", "Total,0.00"]),
        (
            "receivables_aging",
            None,
            [
                "Customer,0–30 days,31–60 days,61–90 days,Over 90 days,Amount",
                "Eastside Windows,5400.00,0.00,0.00,0.00,5400.00",
                "Total,5400.00,0.00,0.00,0.00,5400.00",
            ],
        ),
    ],
)
def test_report_has_headers_rows_and_totals(shop, sale, report_name, group_by, expected_lines):
    rows = read_rows(shop, report_name, groupBy=group_by, **JANUARY)

    assert [",".join(row) for row in rows] == expected_lines


def test_profit_summary_lists_excluded_rows_after_its_total(shop, sale):
    shop.scan_in("1", "130.00")

    assert read_rows(shop, "profit_summary", **JANUARY)[-5:] == [
        ["Total", "1500.00"],
        ["", ""],
        ["Not included in the total", ""],
        ["Scanned in without an order", "130.00"],
        ["Cost corrections", "0.00"],
    ]


def test_headers_and_units_are_translated(shop, sale):
    assert read_rows(shop, "sales", language="zh", groupBy="product", **JANUARY) == [
        ["商品", "货号", "数量", "单位", "金额"],
        ["Clear float 6 mm", "CF-6", "30.000", "片", "5400.00"],
        ["合计", "", "", "", "5400.00"],
    ]


@pytest.mark.parametrize("name", ["=1+1", "+86 Glass", "-5", "@home"])
def test_name_that_looks_like_a_formula_stays_text(shop, sale, name):
    shop.owner.patch(f"/contacts/{shop.customer['id']}", name=name)

    assert read_rows(shop, "sales", groupBy="customer", **JANUARY)[1][0] == f"'{name}"


def test_negative_amount_stays_a_number(shop):
    shop.create_entry("expense", "80.00")

    assert ["Expenses", "-80.00"] in read_rows(shop, "profit_summary", **JANUARY)
