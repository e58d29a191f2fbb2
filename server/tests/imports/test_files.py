import pytest

from tests.support.api_client import ApiError
from tests.support.imports import CUSTOMERS_CSV, PRODUCTS_CSV, list_errors, review_file

HEADER, *ROWS = PRODUCTS_CSV.splitlines()
CHINESE_HEADER = "品名,编码,条形码,品种,厚度,规格,单位,进价,售价,库存"

VARIANTS = {
    "utf-8 with BOM": PRODUCTS_CSV.encode("utf-8-sig"),
    "gbk": PRODUCTS_CSV.encode("gbk"),
    "utf-16 with tabs": PRODUCTS_CSV.replace(",", "\t").encode("utf-16"),
    "semicolons": PRODUCTS_CSV.replace(",", ";"),
    "sep line": "sep=;\n" + PRODUCTS_CSV.replace(",", ";"),
    "crlf": PRODUCTS_CSV.replace("\n", "\r\n"),
    "cr": PRODUCTS_CSV.replace("\n", "\r"),
    "spaces around cells": PRODUCTS_CSV.replace(",", " , "),
    "trailing delimiters": PRODUCTS_CSV.replace("\n", ",,\n"),
    "title": "海港玻璃库存表\n商品\n日期：2027-01-08,,单位：元\n\n" + PRODUCTS_CSV,
    "empty rows": PRODUCTS_CSV.replace("\n", "\n\n,,,\n"),
    "totals row": PRODUCTS_CSV + "Total,,,,,,,,,1473.26",
    "chinese totals row": PRODUCTS_CSV + "合  计：,,,,,,,,,1473.26",
    "ruled line": "\n".join([HEADER, "-----,-----", *ROWS]),
    "no-break spaces": PRODUCTS_CSV.replace(" ", "\xa0"),
    "footnote": PRODUCTS_CSV + "制表人：王芳,,,审核：李强",
    "repeated header": "\n".join([HEADER, ROWS[0], HEADER, *ROWS[1:]]),
    "upper-case header": "\n".join([HEADER.upper(), *ROWS]),
    "chinese header": "\n".join([CHINESE_HEADER, *ROWS]),
    "reversed columns": "\n".join(",".join(row.split(",")[::-1]) for row in [HEADER, *ROWS]),
    "unknown column": "\n".join([f"产地,{HEADER}", *(f"沙河,{row}" for row in ROWS)]),
}


def list_row_values(review):
    return [row | {"rowNumber": None} for row in review["previewRows"]]


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_variant_reads_like_the_clean_file(shop, content):
    review = review_file(shop, content)

    assert (review["errors"], review["rowCount"]) == ([], 3)
    assert list_row_values(review) == list_row_values(review_file(shop, PRODUCTS_CSV))


@pytest.mark.parametrize("name", ["Café", "2440×1830", "Стекло", "Μίχος", "±½°×¥£²"])
def test_utf_8_whose_bytes_are_also_gbk_reads_as_utf_8(shop, name):
    [row] = review_file(shop, f"Name\n{name}".encode(), "customers")["previewRows"]

    assert row["name"] == name


def test_review_lists_recognized_and_ignored_columns(shop):
    review = review_file(shop, "品名,产地,售价\n白玻,沙河,180")

    assert review["columns"] == [
        {"name": "品名", "key": "name"},
        {"name": "产地", "key": None},
        {"name": "售价", "key": "salePrice"},
    ]


def test_review_lists_the_skipped_rows(shop):
    assert review_file(shop, VARIANTS["totals row"])["skippedRowNumbers"] == [5]


def test_row_numbers_are_those_that_a_spreadsheet_shows(shop):
    review = review_file(shop, 'Stock list\n\nName,Sale price\n"Two\nlines",1\n\nClear,free')

    assert list_errors(review) == [(6, "Sale price", "“free” is not a number.")]


def test_row_with_an_unquoted_delimiter_is_an_error(shop):
    [error] = review_file(shop, "Name,Sale price\nClear,1,200.00")["errors"]

    assert error["rowNumber"] == 2
    assert error["message"].startswith("This row has more cells than the header.")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "This file is empty."),
        (HEADER, "This file has no rows below its header."),
        ("\n".join(ROWS), "No “Name” column was found."),
        (CUSTOMERS_CSV, "This file has the columns of “Customers”, not of “Products”."),
        ("品名,货号,编码\n白玻,A,B", "The columns “货号” and “编码” both mean “SKU”."),
        ("品名,单价\n白玻,180", "The column “单价” could be either price."),
        ('Name,SKU\n"Clear,A\nGrey,B', "Row 2 has a quotation mark that is never closed."),
        (b"\x89PNG\r\n\x1a\n\x00\x00\xff\xfe", "This is not an .xlsx file, or a .csv file"),
        (b"PK\x03\x04 truncated", "This workbook cannot be opened."),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "This is an old .xls file or has a password."),
        ("Name\n" + "Clear\n" * 20_001, "This file has more than 20,000 rows."),
    ],
    ids=lambda value: ascii(value[:20]),
)
def test_unusable_file_fails_with_its_cause(shop, content, expected_message):
    review = review_file(shop, content)

    [error] = review["errors"]
    assert (review["status"], error["rowNumber"]) == ("failed", None)
    assert error["message"].startswith(expected_message)


def test_file_at_the_row_limit_is_accepted(shop):
    content = "\n".join(["Name", *(f"Customer {index}" for index in range(20_000))])

    review = review_file(shop, content, "customers")

    assert (review["status"], review["rowCount"]) == ("ready", 20_000)
    assert len(review["previewRows"]) == 200


def test_file_over_10_mb_is_refused(shop):
    with pytest.raises(ApiError, match="413 too_large: This is larger than the limit of 10 MB"):
        review_file(shop, b"x" * (10 * 1024 * 1024 + 1))
