import io

import pytest
from openpyxl import load_workbook

from tests.support.exports import download_export
from tests.support.imports import encode_workbook, review_file


def load_template(shop, import_type, language="en"):
    response = download_export(shop.owner, "import_template", language, type=import_type)
    return load_workbook(io.BytesIO(response.content))


@pytest.mark.parametrize("language", ["en", "zh"])
@pytest.mark.parametrize("import_type", ["products", "customers", "suppliers"])
def test_template_filled_with_its_examples_is_fully_recognized(shop, import_type, language):
    workbook = load_template(shop, import_type, language)
    data_sheet, guidance_sheet = workbook.worksheets
    data_sheet.append([cell.value for cell in guidance_sheet["B"][1:]])

    review = review_file(shop, encode_workbook(workbook), import_type)

    assert (review["errors"], review["rowCount"], review["ignoredSheetNames"]) == ([], 1, [])
    assert [column for column in review["columns"] if column["key"] is None] == []


def test_phone_column_is_formatted_as_text(shop):
    sheet = load_template(shop, "customers").active

    assert (sheet["C1"].value, sheet.column_dimensions["C"].number_format) == ("Phone", "@")
