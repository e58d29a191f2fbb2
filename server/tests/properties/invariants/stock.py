from decimal import ROUND_HALF_UP, Decimal

from tests.properties.records import filter_records, read_decimals, sum_field


def check_levels_equal_movements(snapshot):
    levels, all_movements = snapshot["stockLevels"], snapshot["movements"]
    assert sum_field(levels, "qty") == sum_field(all_movements, "qty")
    for level in levels:
        movements = filter_records(
            all_movements, productId=level["productId"], warehouseId=level["warehouseId"]
        )
        qty, stock_value, avg_cost = read_decimals(level, "qty", "stockValue", "avgCost")
        assert qty == sum_field(movements, "qty")
        assert stock_value == sum_field(movements, "costAmount")
        if qty == 0:
            assert stock_value == avg_cost == 0
        else:
            assert avg_cost == (stock_value / qty).quantize(Decimal("0.01"), ROUND_HALF_UP)


def check_internal_movements_keep_value(snapshot):
    movements = snapshot["movements"]
    assert sum_field(movements, "qty", sourceType="transfer") == 0
    assert sum_field(movements, "costAmount", sourceType=["transfer", "conversion"]) == 0


STOCK_INVARIANTS = [check_levels_equal_movements, check_internal_movements_keep_value]
