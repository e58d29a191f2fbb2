import json
from pathlib import Path

import pytest

from tests.support.assertions import assert_fields, expect_refusal

PRICING_CASES = json.loads((Path(__file__).parents[1] / "fixtures/pricing_cases.json").read_bytes())


@pytest.mark.parametrize("case", PRICING_CASES, ids=lambda case: case["name"])
def test_line_matches_case_shared_with_app(shop, case):
    product = shop.create_product(**case["product"])

    order = shop.create_order("sale", lines=[{"productId": product["id"], **case["line"]}])

    assert_fields(order["lines"][0], **case["expected"])


@pytest.mark.parametrize(("kind", "expected_total"), [("sale", "8930.40"), ("purchase", "2000.00")])
def test_price_unit_defaults_from_product_by_order_kind(shop, kind, expected_total):
    shop.product = shop.create_product(salePriceUnit="m2", purchasePriceUnit="sheet")

    assert shop.create_order(kind, "50", "40.00")["total"] == expected_total


def test_sheets_bought_per_m2_are_stocked_and_costed_per_sheet(shop):
    order = shop.create_order("purchase", lines=[shop.build_line("50", "40.00", priceUnit="m2")])

    shop.fulfill_order(order)

    assert_fields(shop.get_level(), qty="50.000", stockValue="8930.40", avgCost="178.61")


@pytest.mark.parametrize(
    ("unit", "line_fields", "field_path", "message"),
    [
        ("sheet", {}, "lines.0.qty", "Enter a quantity."),
        (
            "m2",
            {"qty": "1", "edgingPricePerM": "5.00"},
            "lines.0.edgingPricePerM",
            "Edging needs a cut size.",
        ),
        (
            "m2",
            {"widthMm": 425, "heightMm": 308},
            "lines.0.widthMm",
            "A cut size needs a width, a height and a number of pieces.",
        ),
        (
            "sheet",
            {"widthMm": 425, "heightMm": 308, "pieceCount": 1},
            "lines.0.widthMm",
            "Cut sizes are for products that are stocked in m².",
        ),
        (
            "m2",
            {"widthMm": 12, "heightMm": 8, "pieceCount": 1},
            "lines.0.widthMm",
            "A piece must be at least 0.001 m². Sizes are in millimetres.",
        ),
    ],
)
def test_invalid_line_is_refused_on_its_field(shop, unit, line_fields, field_path, message):
    line = {"productId": shop.create_product(unit=unit)["id"], "unitPrice": "80.00", **line_fields}

    with expect_refusal(shop, f"400 invalid_input: {message}") as refusal:
        shop.create_order("sale", lines=[line])

    assert refusal.value.body["fieldErrors"] == {field_path: [message]}
