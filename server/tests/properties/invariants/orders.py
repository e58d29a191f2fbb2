from decimal import Decimal

from tests.properties.records import BILLED_STATUSES, filter_records, read_decimals, sum_field


def check_amounts_equal_events(snapshot):
    for order in snapshot["orders"]:
        events = order["events"]
        total, adjustment, paid, discount, outstanding = read_decimals(
            order, "total", "adjustmentAmount", "paid", "discountAmount", "outstandingAmount"
        )
        assert total == sum_field(order["lines"], "amount")
        assert adjustment == sum_field(events, "adjustmentAmount")
        assert paid == sum_field(events, "paidAmount")
        assert discount == sum_field(events, "discountAmount")
        if order["status"] == "cancelled":
            assert paid == discount == outstanding == 0
        else:
            assert outstanding == total + adjustment - paid - discount >= 0


def sum_event_qty(order, line, event_type):
    events = filter_records(order["events"], type=event_type, isReversed=False)
    return sum(sum_field(event["lines"], "qty", lineId=line["id"]) for event in events)


def check_line_progress_equals_events(snapshot):
    for order in snapshot["orders"]:
        lines, events = order["lines"], order["events"]
        for line in lines:
            assert Decimal(line["fulfilledQty"]) == sum_event_qty(order, line, "fulfillment")
            assert Decimal(line["returnedQty"]) == sum_event_qty(order, line, "return")
            assert Decimal(line["cancelledQty"]) == sum_event_qty(order, line, "closing")
        for field_name, event_type in [
            ("returnedAmount", "return"),
            ("cancelledAmount", "closing"),
        ]:
            credited_amount = -sum_field(events, "adjustmentAmount", type=event_type)
            assert sum_field(lines, field_name) == credited_amount


def check_part_of_whole(part_qty, part_amount, whole_qty, whole_amount):
    assert 0 <= part_qty <= whole_qty
    assert 0 <= part_amount <= whole_amount
    if part_qty == 0:
        assert part_amount == 0
    if part_qty == whole_qty:
        assert part_amount == whole_amount


def get_finished_qty(line):
    return sum(read_decimals(line, "fulfilledQty", "cancelledQty"))


def check_portions_sum_to_line(snapshot):
    for line in (line for order in snapshot["orders"] for line in order["lines"]):
        finished_amount = sum(read_decimals(line, "fulfilledAmount", "cancelledAmount"))
        check_part_of_whole(
            get_finished_qty(line), finished_amount, *read_decimals(line, "qty", "amount")
        )
        check_part_of_whole(
            *read_decimals(line, "returnedQty", "returnedAmount", "fulfilledQty", "fulfilledAmount")
        )


def check_status_follows_lines(snapshot):
    for order in filter_records(snapshot["orders"], status=BILLED_STATUSES):
        is_finished = all(get_finished_qty(line) == Decimal(line["qty"]) for line in order["lines"])
        assert order["status"] == ("completed" if is_finished else "confirmed")


ORDER_INVARIANTS = [
    check_amounts_equal_events,
    check_line_progress_equals_events,
    check_portions_sum_to_line,
    check_status_follows_lines,
]
