from decimal import Decimal

import pytest

from panebook.exports.documents.formats import format_chinese_capitals
from tests.support.exports import (
    download_export,
    download_pdf,
    download_pdf_text,
    extract_page_texts,
)
from tests.support.shop import Shop


def read_order(shop, order, language="en"):
    return download_pdf_text(shop.owner, "order", orderId=order["id"], language=language)


@pytest.mark.parametrize(
    ("kind", "status", "expected_heading"),
    [
        ("sale", "draft", "Quotation SO-20270115-001 Customer"),
        ("sale", "confirmed", "Sales order SO-20270115-001 Customer"),
        ("purchase", "draft", "Purchase order PO-20270115-001 Draft Supplier"),
        ("purchase", "confirmed", "Purchase order PO-20270115-001 Supplier"),
    ],
)
def test_heading_follows_kind_and_status(shop, kind, status, expected_heading):
    assert expected_heading in read_order(shop, shop.create_order(kind, status=status))


def test_cancelled_order_is_marked(shop):
    order = shop.post_order_action(shop.create_order("sale"), "cancel")

    assert "SO-20270115-001 Cancelled" in read_order(shop, order)


def test_sheet_line_has_size_pieces_area_weight_and_amount(shop):
    order = shop.create_order("sale", lines=[shop.build_line("50", "40.00", priceUnit="m2")])

    assert "2440 × 1830 50 223.260 3,348.9 40.00/m² 8,930.40" in read_order(shop, order)


def test_billed_area_is_kept_when_the_sheet_size_is_edited(shop):
    order = shop.create_order("sale", lines=[shop.build_line("50", "40.00", priceUnit="m2")])

    shop.owner.patch(f"/products/{shop.product['id']}", widthMm=3300)

    assert "50 223.260 3,348.9 40.00/m² 8,930.40" in read_order(shop, order)


def test_area_of_whole_sheets_is_counted_in_pieces(shop):
    shop.product = shop.create_product(unit="m2")

    assert "2440 × 1830 3 13.396" in read_order(shop, shop.create_order("sale", "13.396"))


def test_cut_line_explains_its_amount(shop):
    line = {
        "productId": shop.create_product(unit="m2")["id"],
        "widthMm": 425,
        "heightMm": 308,
        "pieceCount": 10,
        "unitPrice": "80.00",
        "minBillableAreaM2": "0.3",
        "edgingPricePerM": "5.00",
        "extraAmount": "20.00",
    }

    assert (
        "Billed as 3.000 m² (min. 0.3 m² each) Edging 14.66 m × 5.00 Extra charge 20.00"
        " 425 × 308 10 1.309 19.6 80.00/m² 333.30"
    ) in read_order(shop, shop.create_order("sale", lines=[line]))


def test_summary_includes_corrections_and_payments(shop):
    order = shop.create_order("sale", "30", "180.00")
    shop.adjust_price(order, "-360.00")
    shop.record_receipt(order, "2000.00", discountAmount="40.00")

    assert (
        "Ordered CN¥5,400.00 Returns and corrections −CN¥360.00 Total CN¥5,040.00"
        " Paid −CN¥2,000.00 Round-off −CN¥40.00 Outstanding CN¥3,000.00"
    ) in read_order(shop, order)


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        ("5400.00", "伍仟肆佰元整"),
        ("6007.14", "陆仟零柒元壹角肆分"),
        ("16409.02", "壹万陆仟肆佰零玖元零贰分"),
        ("0.00", "零元整"),
        ("-500.00", "负伍佰元整"),
    ],
)
def test_chinese_capitals(amount, expected_text):
    assert format_chinese_capitals(Decimal(amount)) == expected_text


def test_chinese_order_has_its_total_in_capitals(shop):
    order = shop.create_order("sale", "30", "180.00")

    assert "人民币（大写） 伍仟肆佰元整 合计 ¥5,400.00" in read_order(shop, order, "zh")


def test_other_currency_has_no_chinese_capitals(db):
    shop = Shop(currency="USD")

    assert "100.00 Total $100.00 Issued by" in read_order(shop, shop.create_order("sale"))


def test_chinese_order_embeds_a_font_subset(shop):
    order = shop.create_order("sale")

    content = download_export(shop.owner, "order", orderId=order["id"], language="zh").content

    # PDF marks an embedded subset with a tag and "+" before the font's name.
    assert b"+NotoSansSC-Regular" in content
    assert len(content) < 200_000


def test_long_table_repeats_its_header_on_numbered_pages(shop):
    order = shop.create_order("sale", lines=[shop.build_line("1", "100.00")] * 100)

    page_texts = extract_page_texts(download_pdf(shop.owner, "order", orderId=order["id"]))

    assert [text.count("# Product Size (mm) Pieces") for text in page_texts] == [1, 1, 1, 1, 1]
    assert page_texts[1].endswith("Sales order SO-20270115-001 Page 2 of 5")


@pytest.mark.parametrize("name", ["<b>A & B</b>", "<b>白玻</b> &amp;", "<font size=99"])
def test_markup_in_a_name_stays_text(shop, name):
    shop.product = shop.create_product(name=name)

    assert name in read_order(shop, shop.create_order("sale"))


@pytest.mark.parametrize("character", ["W", "玻", "😀"])
def test_longest_texts_render(shop, character):
    name, note = character * 200, character * 2000
    shop.owner.patch(f"/companies/{shop.company['id']}", name=name, address=note)
    shop.owner.patch(f"/contacts/{shop.customer['id']}", name=name, person=name, address=note)
    shop.owner.patch(f"/warehouses/{shop.warehouse['id']}", name=name)
    shop.product = shop.create_product(name=name, sku=name)

    order = shop.create_order("sale", note=note, lines=[shop.build_line("1", "7.00", note=note)])

    assert "Total CN¥7.00" in read_order(shop, order)


def test_largest_figures_stay_on_one_line(shop):
    order = shop.create_order("sale", "999999999", "999.99")

    assert (
        "999,999,999 4,465,199,995.535 66,977,999,933.0 999.99/sheet 999,989,999,000.01"
    ) in read_order(shop, order)


def test_warehouse_role_gets_an_order_without_amounts(shop):
    order = shop.create_order("sale", lines=[shop.build_line("1", "777.00", extraAmount="7000")])

    assert ".00" not in download_pdf_text(
        shop.add_member("warehouse"), "order", orderId=order["id"]
    )
