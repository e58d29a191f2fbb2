import pytest

from tests.support.assertions import assert_fields, expect_refusal


@pytest.fixture(autouse=True)
def stock_m2_product(shop):
    shop.product = shop.create_product(unit="m2")
    shop.scan_in("10", "30.00")


def create_cut_sale(shop, **line_fields):
    cut_size = {"widthMm": 425, "heightMm": 308, "pieceCount": 10} | line_fields
    line = {"productId": shop.product["id"], "unitPrice": "80.00", **cut_size}
    return shop.create_order("sale", lines=[line])


def post_pieces(shop, order, action, piece_count):
    line = {"lineId": order["lines"][0]["id"], "pieceCount": piece_count}
    return shop.post_order_action(order, action, lines=[line])


def set_minimum_area(shop, area):
    shop.owner.patch(f"/companies/{shop.company['id']}", minBillableAreaM2=area)


def test_minimum_area_defaults_to_zero(shop):
    assert create_cut_sale(shop)["total"] == "104.72"


def test_company_minimum_area_is_copied_to_line(shop):
    set_minimum_area(shop, "0.3")
    order = create_cut_sale(shop)

    set_minimum_area(shop, "0.5")

    [line] = shop.get_order(order)["lines"]
    assert_fields(line, minBillableAreaM2="0.300", billedQty="3.000", amount="240.00")


def test_shipment_takes_actual_area_not_billed_area(shop):
    set_minimum_area(shop, "0.3")

    post_pieces(shop, create_cut_sale(shop), "fulfillments", 10)

    assert shop.get_level()["qty"] == "8.691"


def test_cut_size_replaces_qty(shop):
    assert create_cut_sale(shop, qty="5")["lines"][0]["qty"] == "1.309"


def test_line_is_shipped_by_piece(shop):
    [line] = post_pieces(shop, create_cut_sale(shop), "fulfillments", 3)["lines"]

    assert_fields(line, fulfilledPieceCount=3, fulfilledQty="0.393", fulfilledAmount="31.42")


def test_area_of_whole_pieces_is_accepted_as_qty(shop):
    [line] = shop.fulfill_order(create_cut_sale(shop), "0.393")["lines"]

    assert line["fulfilledPieceCount"] == 3


def test_area_of_partial_piece_is_refused(shop):
    order = create_cut_sale(shop)
    message = "Clear float 6 mm is cut to size, so enter a whole number of pieces."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.fulfill_order(order, "0.2")


def test_more_pieces_than_ordered_are_refused(shop):
    order = create_cut_sale(shop)
    message = "Only 10 of Clear float 6 mm left on this order; you entered 11."

    with expect_refusal(shop, f"409 exceeds_remaining_qty: {message}"):
        post_pieces(shop, order, "fulfillments", 11)


def test_line_is_returned_by_piece(shop):
    order = post_pieces(shop, create_cut_sale(shop), "fulfillments", 10)

    [line] = post_pieces(shop, order, "returns", 1)["lines"]

    assert_fields(line, returnedPieceCount=1, returnedQty="0.131", returnedAmount="10.47")


def test_smallest_piece_keeps_area_after_reversals(shop):
    # Pieces of 0.0015 m² ship as 0.002 and 0.001 in turn.
    order = create_cut_sale(shop, widthMm=50, heightMm=30)
    shipments = [post_pieces(shop, order, "fulfillments", 1) for _ in range(5)]
    shop.reverse_fulfillment(shipments[1])
    shop.reverse_fulfillment(shipments[3])

    [line] = post_pieces(shop, order, "fulfillments", 1)["lines"]

    assert_fields(line, fulfilledPieceCount=4, fulfilledQty="0.007")
