import datetime
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.assertions import assert_fields
from tests.support.imports import build_workbook, encode_workbook, list_errors, review_file


def review_workbook(shop, workbook, import_type="products"):
    return review_file(shop, encode_workbook(workbook), import_type)


def test_number_cells_are_read_without_binary_noise(shop):
    workbook = build_workbook(
        ["Name", "SKU", "Barcode", "Width", "Sale price"],
        ["Clear", 1001, 6932170012345, 2440.0, 1.1 * 3],
    )

    [row] = review_workbook(shop, workbook)["previewRows"]

    assert_fields(row, sku="1001", barcode="6932170012345", widthMm=2440, salePrice="3.30")


def test_barcode_keeps_the_zeros_that_its_format_shows(shop):
    workbook = build_workbook(["Name", "Barcode"], ["Clear", 50000463916])
    workbook.active["B2"].number_format = "0000000000000"

    assert review_workbook(shop, workbook)["previewRows"][0]["barcode"] == "0050000463916"


@pytest.mark.parametrize(
    ("value", "expected_message"),
    [
        (6.93217e12, "Excel has shortened this to 6.93217E+12"),
        (123456789012345678, "Excel has shortened this to 1.23457E+17"),
        (datetime.date(2027, 6, 3), "Excel has turned this into the date 2027-06-03."),
    ],
)
def test_code_that_excel_has_changed_is_an_error(shop, value, expected_message):
    workbook = build_workbook(["Name", "Barcode"], ["Clear", value])

    [error] = review_workbook(shop, workbook)["errors"]

    assert error["message"].startswith(expected_message)


def test_formula_without_a_result_is_an_error_except_in_a_totals_row(shop):
    workbook = build_workbook(["Name", "Quantity"], ["Clear", "=5*10"], ["Total", "=SUM(B2:B2)"])

    [error] = review_workbook(shop, workbook)["errors"]

    assert error["rowNumber"] == 2
    assert error["message"].startswith("This formula has never been calculated.")


def test_escaped_nul_character_is_dropped(shop):
    workbook = build_workbook(["Name", "Origin_x0000_"], ["Clear_x0000_"])

    assert review_workbook(shop, workbook)["previewRows"][0]["name"] == "Clear"


def test_merged_cell_applies_to_each_of_its_rows(shop):
    workbook = build_workbook(["品名", "厚度"], ["白玻", 6], ["灰玻"], ["茶玻"])
    workbook.active.merge_cells("B2:B3")

    rows = review_workbook(shop, workbook)["previewRows"]

    assert [row["thicknessMm"] for row in rows] == ["6.00", "6.00", "0.00"]


def test_merged_quantity_is_an_error(shop):
    workbook = build_workbook(["品名", "数量"], ["白玻", 50], ["灰玻"])
    workbook.active.merge_cells("B2:B3")

    assert list_errors(review_workbook(shop, workbook)) == [
        (3, "数量", "This cell is merged with the one above. Give each row its own value.")
    ]


def test_header_can_span_two_rows(shop):
    workbook = build_workbook(["品名", "规格"], [None, "宽", "高"], ["白玻", 2440, 1830])
    workbook.active.merge_cells("A1:A2")
    workbook.active.merge_cells("B1:C1")

    [row] = review_workbook(shop, workbook)["previewRows"]

    assert_fields(row, name="白玻", widthMm=2440, heightMm=1830)


def test_sheet_without_a_header_is_passed_over(shop):
    workbook = build_workbook(["Name"], ["Clear"])
    workbook.create_sheet("Cover", 0).append(["Harbour Glass"])

    assert_fields(review_workbook(shop, workbook), sheetName="Sheet", ignoredSheetNames=[])


def test_sheet_named_after_the_type_is_read_and_the_others_are_reported(shop):
    workbook = build_workbook(["名称", "电话"], ["东城门窗", "555"])
    supplier_sheet = workbook.create_sheet("供应商")
    supplier_sheet.append(["名称"])
    supplier_sheet.append(["北方浮法"])

    review = review_workbook(shop, workbook, "suppliers")

    assert_fields(review, sheetName="供应商", ignoredSheetNames=["Sheet"])


def test_workbook_over_100_mb_uncompressed_is_refused(shop):
    file = io.BytesIO(encode_workbook(build_workbook(["Name"], ["Clear"])))
    with ZipFile(file, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/media/image1.bmp", bytes(100 * 1024 * 1024))

    assert list_errors(review_file(shop, file.getvalue())) == [
        (None, None, "This workbook holds more than 100 MB. Split it into smaller files.")
    ]
