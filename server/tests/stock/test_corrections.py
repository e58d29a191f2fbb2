from tests.support.assertions import assert_fields, expect_refusal

NOT_REVERSIBLE = "409 not_reversible: Only a scan or a breakage can be reversed here."


def test_breakage_is_adjustment_at_average_cost(shop):
    shop.scan_in("100", "130.00")

    movement = shop.record_breakage("2")

    assert_fields(movement, type="adjust", reason="handling", costAmount="-260.00")
    assert shop.get_level()["qty"] == "98.000"


def test_breakage_above_stock_is_refused(shop):
    shop.scan_in("1")

    with expect_refusal(shop, "409 insufficient_stock: Only 1 in stock"):
        shop.record_breakage("2")


def test_damaged_return_is_not_reason_for_direct_breakage(shop):
    shop.scan_in("1")

    with expect_refusal(shop, '400 invalid_input: "damaged_return" is not a valid choice.'):
        shop.record_breakage("1", reason="damaged_return")


def test_reversal_is_new_movement_with_author_date_and_note(shop):
    movement = shop.scan_in("10")

    reversal = shop.reverse_movement(movement, date="2026-03-02", note="Scanned twice")

    assert_fields(
        reversal,
        reversesId=movement["id"],
        memberId=shop.owner.member["id"],
        date="2026-03-02",
        note="Scanned twice",
    )


def test_reversed_movement_stays_listed(shop):
    shop.reverse_movement(shop.scan_in("10"))

    [movement] = shop.owner.get("/movements", type="in")["results"]

    assert_fields(movement, qty="10.000", isReversed=True)


def test_intact_stock_in_is_reversed_at_original_cost(shop):
    movement = shop.scan_in("10", "200.00")
    shop.scan_in("10", "100.00")

    shop.reverse_movement(movement)

    assert_fields(shop.get_level(), qty="10.000", stockValue="1000.00")


def test_stock_in_followed_by_stock_out_is_reversed_at_average_cost(shop):
    movement = shop.scan_in("10", "200.00")
    shop.scan_in("10", "100.00")
    shop.scan_out("5")

    reversal = shop.reverse_movement(movement)

    assert_fields(reversal, costAmount="-1500.00", varianceAmount="-500.00")


def test_reversal_that_empties_level_leaves_no_value(shop):
    movement = shop.scan_in("10", "200.00")
    shop.scan_in("10", "100.00")
    shop.scan_out("10")

    shop.reverse_movement(movement)

    assert_fields(shop.get_level(), qty="0.000", stockValue="0.00")


def test_reversed_stock_out_leaves_earlier_stock_in_intact(shop):
    movement = shop.scan_in("10", "200.00")
    shop.scan_in("10", "100.00")
    shop.reverse_movement(shop.scan_out("5"))

    assert shop.reverse_movement(movement)["costAmount"] == "-2000.00"


def test_stock_out_is_reversed_at_original_cost(shop):
    shop.scan_in("10", "100.00")
    movement = shop.scan_out("4")
    shop.scan_in("10", "200.00")

    assert_fields(shop.reverse_movement(movement), type="in", qty="4.000", costAmount="400.00")


def test_breakage_is_reversed_at_original_cost(shop):
    shop.scan_in("2", "130.00")

    shop.reverse_movement(shop.record_breakage("2"))

    assert_fields(shop.get_level(), qty="2.000", stockValue="260.00")


def test_movement_is_reversed_only_once(shop):
    shop.scan_in("10")
    movement = shop.scan_out("4")
    shop.reverse_movement(movement)

    with expect_refusal(shop, "409 already_reversed: This has already been reversed."):
        shop.reverse_movement(movement)


def test_stock_in_that_has_left_cannot_be_reversed(shop):
    movement = shop.scan_in("10")
    shop.scan_out("4")

    with expect_refusal(shop, "409 insufficient_stock: Only 6 in stock"):
        shop.reverse_movement(movement)


def test_reversal_cannot_be_reversed(shop):
    reversal = shop.reverse_movement(shop.scan_in("10"))

    with expect_refusal(shop, NOT_REVERSIBLE):
        shop.reverse_movement(reversal)


def test_movement_of_order_cannot_be_reversed_alone(shop):
    shop.receive_purchase("10", "130.00")
    [movement] = shop.owner.get("/movements")["results"]

    with expect_refusal(shop, NOT_REVERSIBLE):
        shop.reverse_movement(movement)


def test_cost_correction_is_adjustment_of_zero_qty(shop):
    shop.scan_in("50", "0.00")

    movement = shop.post_stock("/revaluations", avgCost="120.00")

    assert_fields(movement, type="adjust", qty="0.000", costAmount="6000.00")
    assert_fields(shop.get_level(), avgCost="120.00", stockValue="6000.00")


def test_cost_correction_can_lower_value(shop):
    shop.scan_in("50", "1200.00")

    assert shop.post_stock("/revaluations", avgCost="120.00")["costAmount"] == "-54000.00"


def test_cost_correction_needs_stock(shop):
    message = "There is no stock of Clear float 6 mm in this warehouse to set a cost for."

    with expect_refusal(shop, f"409 no_stock: {message}"):
        shop.post_stock("/revaluations", avgCost="120.00")
