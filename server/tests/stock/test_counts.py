import pytest

from tests.support.assertions import assert_fields, expect_refusal


def get_cursor(shop):
    return shop.owner.get("/sync")["cursor"]


def test_count_loss_leaves_at_average_cost(shop):
    shop.scan_in("7", "130.00")

    [movement] = shop.count_stock(expected_qty="7", counted_qty="5")

    assert_fields(movement, type="adjust", sourceType="count", qty="-2.000", costAmount="-260.00")


def test_count_gain_enters_at_average_cost(shop):
    shop.scan_in("7", "130.00")

    [movement] = shop.count_stock(expected_qty="7", counted_qty="8")

    assert_fields(movement, qty="1.000", costAmount="130.00")


def test_count_gain_without_stock_enters_at_purchase_price(shop):
    shop.product = shop.create_product(purchasePrice="120.00")

    shop.count_stock(expected_qty="0", counted_qty="3")

    assert shop.get_level()["stockValue"] == "360.00"


def test_matching_count_posts_no_movement(shop):
    shop.scan_in("7")

    assert shop.count_stock(expected_qty="7", counted_qty="7") == []


def test_product_that_is_not_counted_is_unchanged(shop):
    other_product = shop.create_product()
    shop.scan_in("4", productId=other_product["id"])

    shop.count_stock(expected_qty="0", counted_qty="1")

    assert shop.get_level(other_product)["qty"] == "4.000"


def test_count_is_refused_with_lines_whose_stock_moved(shop):
    shop.scan_in("7")
    shop.ship_sale("3", "180.00")
    message = "Stock has moved since you counted. Review the changed products."

    with expect_refusal(shop, f"409 stock_count_stale: {message}") as refusal:
        shop.count_stock(expected_qty="7", counted_qty="5")

    [line] = refusal.value.body["details"]["lines"]
    assert line == {
        "productId": shop.product["id"],
        "expectedQty": "7.000",
        "countedQty": "5.000",
        "currentQty": "4.000",
    }


@pytest.mark.parametrize(
    ("counted_qty", "expected_qty"),
    [pytest.param("5", "5.000", id="counted figure"), pytest.param("2", "2.000", id="difference")],
)
def test_stale_count_posts_once_it_names_the_current_qty(shop, counted_qty, expected_qty):
    shop.scan_in("7")
    shop.ship_sale("3", "180.00")

    shop.count_stock(expected_qty="4", counted_qty=counted_qty)

    assert shop.get_level()["qty"] == expected_qty


def test_movement_entered_before_count_posts_and_needs_recount(shop):
    shop.scan_in("7")
    cursor = get_cursor(shop)
    shop.count_stock(expected_qty="7", counted_qty="7")

    shop.scan_out("2", syncCursor=cursor)

    assert_fields(shop.get_level(), qty="5.000", needsRecount=True)


def test_movement_entered_after_count_needs_no_recount(shop):
    shop.count_stock(expected_qty="0", counted_qty="7")

    shop.scan_out("2", syncCursor=get_cursor(shop))

    assert shop.get_level()["needsRecount"] is False


def test_cost_correction_entered_before_count_needs_no_recount(shop):
    cursor = get_cursor(shop)
    shop.count_stock(expected_qty="0", counted_qty="7")

    shop.post_stock("/revaluations", avgCost="120.00", syncCursor=cursor)

    assert shop.get_level()["needsRecount"] is False


def test_recount_clears_needs_recount(shop):
    cursor = get_cursor(shop)
    shop.count_stock(expected_qty="0", counted_qty="7")
    shop.scan_out("2", syncCursor=cursor)

    shop.count_stock(expected_qty="5", counted_qty="5")

    assert shop.get_level()["needsRecount"] is False


def post_empty_count(shop, **fields):
    line = {"productId": shop.product["id"], "expectedQty": "0", "countedQty": "0"}
    return shop.owner.post(
        "/stock-counts", warehouseId=shop.warehouse["id"], lines=[line], **fields
    )


def test_movement_with_the_cursor_that_its_count_returned_needs_no_recount(shop):
    count = post_empty_count(shop, syncCursor=get_cursor(shop))

    shop.scan_in("2", syncCursor=count["syncCursor"])

    assert shop.get_level()["needsRecount"] is False


def test_count_does_not_advance_its_cursor_past_another_count(shop):
    cursor = get_cursor(shop)
    post_empty_count(shop)

    assert post_empty_count(shop, syncCursor=cursor)["syncCursor"] == cursor
