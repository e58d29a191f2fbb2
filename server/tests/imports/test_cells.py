import pytest

from tests.support.assertions import assert_fields
from tests.support.imports import list_errors, review_file

SIZE = {"widthMm": 2440, "heightMm": 1830}
AMBIGUOUS = "can be read in more than one way. Write it like 1200 or 1200.5."


def review_cell(shop, header, text):
    return review_file(shop, f'Name,SKU,"{header}"\nClear,CL-6,"{text}"')


@pytest.mark.parametrize(
    ("header", "text", "expected_fields"),
    [
        ("厚度", "6mm", {"thicknessMm": "6.00"}),
        ("厚度（mm）", "6厘", {"thicknessMm": "6.00"}),
        ("thickness_mm", " ６．３８ ", {"thicknessMm": "6.38"}),
        ("规格", "2440*1830", SIZE),
        ("规格（长*宽）", "2440×1830", SIZE),
        ("SIZE", "2440x1830", SIZE),
        ("Sheet size (mm)", "2440mm X 1830mm", SIZE),
        ("尺寸", "2.44*1.83米", SIZE),
        ("Size (cm)", "244*183", SIZE),
        ("Width", "2,440", {"widthMm": 2440}),
        ("Width", "0", {"widthMm": None}),
        ("进价", "¥1,200.00", {"purchasePrice": "1200.00"}),
        ("售价（元）", "￥ 1,200", {"salePrice": "1200.00"}),
        ("售价（含税）", "180元/片", {"salePrice": "180.00", "salePriceUnit": "sheet"}),
        ("*Sale Price:", "CNY 1 200.5", {"salePrice": "1200.50"}),
        ("Sale price", "¥ -", {"salePrice": "0.00"}),
        ("单位", "片", {"unit": "sheet"}),
        ("单位", "张", {"unit": "sheet"}),
        ("单位", "平方", {"unit": "m2"}),
        ("单位", "㎡", {"unit": "m2"}),
        ("Stock is counted in", "m²", {"unit": "m2"}),
        ("数量", "50片", {"openingQty": "50.000", "unit": "sheet"}),
        ("库存（㎡）", "223.26", {"openingQty": "223.260", "unit": "m2"}),
        ("条码", "0050000463916", {"barcode": "0050000463916"}),
        ("条形码", "'0050000463916", {"barcode": "0050000463916"}),
        ("Barcode", '=""0050000463916""', {"barcode": "0050000463916"}),
        ("Barcode", "\u200b0050000463916\t", {"barcode": "0050000463916"}),
        ("玻璃类型", "白玻", {"glassType": "clear"}),
        ("Glass type", "LOW IRON", {"glassType": "low_iron"}),
        ("Glass type", "Wired", {"glassType": "Wired"}),
    ],
)
def test_cell_is_read(shop, header, text, expected_fields):
    review = review_cell(shop, header, text)

    assert review["errors"] == []
    assert_fields(review["previewRows"][0], **expected_fields)


@pytest.mark.parametrize(
    ("header", "text", "expected_message"),
    [
        ("售价", "1,20", f"“1,20” {AMBIGUOUS}"),
        ("售价", "1.200", f"“1.200” {AMBIGUOUS}"),
        ("售价", "面议", "“面议” is not a number."),
        ("售价", "120-130", "“120-130” is not a number."),
        ("售价", "-5", "This number cannot be negative."),
        ("售价", "0.125", "Use at most 2 decimal places."),
        ("售价", "1000000000", "Enter a number below 1,000,000,000."),
        ("售价", "$12", "Amounts must be plain numbers in CNY, without “$”."),
        ("售价(万元)", "1.2", "Amounts must be plain numbers in CNY, without “万元”."),
        ("进价(元/重量箱)", "90", "“重量箱” is not a known unit. Use sheet or m²."),
        ("售价", "40元/㎡", "Clear needs a width and a height to work out its area."),
        ("售价", "#REF!", "This cell holds the formula error #REF!."),
        ("厚度", "5+9A+5", "“5+9A+5” is not a number."),
        ("厚度", "6厘米", "“厘米” is not a known unit. Use mm."),
        ("规格", "2.44*1.83", "“2.44*1.83” may be in metres. Write it in millimetres, like 2440."),
        ("规格", "2440*1830*6", "“2440*1830*6” is not a size. Write it like 2440*1830."),
        ("Width (in)", "96", "“in” is not a known unit. Use mm."),
        ("Width", "2440.5", "Enter a whole number."),
        ("单位", "箱", "“箱” is not a known unit. Use sheet or m²."),
        ("数量", "1.200", "1.2 is not a whole number of sheets. For an area, set the unit to m²."),
        ("分类", "x" * 201, "Use at most 200 characters."),
        (
            "条码",
            "6.93217E+12",
            "Excel has shortened this to 6.93217E+12 (scientific notation), and its last digits"
            " are lost. Format the column as Text and type it again.",
        ),
    ],
    ids=lambda value: value[:20],
)
def test_error_names_row_column_and_cause(shop, header, text, expected_message):
    assert list_errors(review_cell(shop, header, text)) == [(2, header, expected_message)]


def test_cells_that_disagree_are_an_error(shop):
    review = review_file(shop, "Name,Unit,Quantity\nClear,m2,50 sheets")

    assert list_errors(review) == [
        (2, "Quantity", "Another cell in this row gives a different “Unit”.")
    ]


def test_every_wrong_cell_of_a_row_is_reported(shop):
    review = review_file(shop, "Name,Thickness,Sale price\nClear,thick,cheap")

    assert [error["columnName"] for error in review["errors"]] == ["Thickness", "Sale price"]
    assert review["rowCounts"]["invalid"] == 1


def test_semicolon_file_can_use_decimal_commas(shop):
    review = review_file(shop, "Name;Purchase price;Sale price\nClear;120,50;1.200")

    assert_fields(review["previewRows"][0], purchasePrice="120.50", salePrice="1200.00")


def test_semicolon_file_that_shows_no_decimal_separator_is_ambiguous(shop):
    review = review_file(shop, "Name;Quantity\nClear;1,200")

    assert list_errors(review) == [(2, "Quantity", f"“1,200” {AMBIGUOUS}")]
