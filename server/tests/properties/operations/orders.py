from tests.properties.records import BILLED_STATUSES, filter_records, read_decimals
from tests.properties.simulation import PRICES

CONTACT_KINDS = {"sale": "customer", "purchase": "supplier"}
CUT_SIZES_MM = [(425, 308), (333, 333), (1200, 800), (50, 30)]


def build_line(simulation):
    product = simulation.choose_record("products")
    line = {
        "productId": product["id"],
        "unitPrice": simulation.choose(PRICES),
        "extraAmount": simulation.choose(["0.00", "0.00", "0.01", "15.50"]),
    }
    if product["unit"] == "sheet" or simulation.choose([True, False]):
        return {**line, "qty": simulation.choose_qty(product)}
    width_mm, height_mm = simulation.choose(CUT_SIZES_MM)
    return {
        **line,
        "widthMm": width_mm,
        "heightMm": height_mm,
        "pieceCount": simulation.choose([1, 3, 7, 10]),
        "edgingPricePerM": simulation.choose(["0.00", "4.99"]),
    }


def build_order(simulation, kind):
    return {
        "contactId": simulation.choose_record("contacts", kind=CONTACT_KINDS[kind])["id"],
        "warehouseId": simulation.choose_warehouse_id(),
        "lines": [build_line(simulation) for _ in range(simulation.choose([1, 2, 3]))],
    }


def get_remaining_count(line):
    """Return the pieces of a cut-size line, or the qty of another line, that can be fulfilled."""
    if line["pieceCount"]:
        return line["pieceCount"] - line["fulfilledPieceCount"] - line["cancelledPieceCount"]
    qty, fulfilled_qty, cancelled_qty = read_decimals(line, "qty", "fulfilledQty", "cancelledQty")
    return qty - fulfilled_qty - cancelled_qty


def get_returnable_count(line):
    if line["pieceCount"]:
        return line["fulfilledPieceCount"] - line["returnedPieceCount"]
    fulfilled_qty, returned_qty = read_decimals(line, "fulfilledQty", "returnedQty")
    return fulfilled_qty - returned_qty


def choose_portions(simulation, get_limit):
    """Return an order, and portions of those of its lines whose get_limit(line) is above zero."""
    orders = simulation.list_records("orders", status=BILLED_STATUSES)
    order = simulation.choose([order for order in orders if any(map(get_limit, order["lines"]))])
    portions = []
    for line in simulation.choose_subset(list(filter(get_limit, order["lines"]))):
        if line["pieceCount"]:
            size = {"pieceCount": simulation.choose_near_limit(get_limit(line), "1")}
        else:
            product = simulation.choose_record("products", id=line["productId"])
            qty = simulation.choose_near_limit(get_limit(line), "0.001")
            size = {"qty": simulation.choose([qty, qty, qty, simulation.choose_qty(product)])}
        portions.append({"lineId": line["id"], **size})
    return order, portions


def create_order(simulation):
    kind = simulation.choose(list(CONTACT_KINDS))
    status = simulation.choose(["draft", "confirmed", "confirmed"])
    simulation.post("/orders", kind=kind, status=status, **build_order(simulation, kind))


def edit_draft(simulation):
    draft = simulation.choose_record("orders", status="draft")
    simulation.owner.patch(f"/orders/{draft['id']}", **build_order(simulation, draft["kind"]))


def delete_draft(simulation):
    draft = simulation.choose_record("orders", status="draft")
    simulation.owner.delete(f"/orders/{draft['id']}")


def confirm_order(simulation):
    draft = simulation.choose_record("orders", status="draft")
    simulation.post(f"/orders/{draft['id']}/confirm")


def cancel_order(simulation):
    order = simulation.choose_record("orders", status=["draft", "confirmed"])
    simulation.post(f"/orders/{order['id']}/cancel")


def close_order(simulation):
    order = simulation.choose_record("orders", status="confirmed")
    simulation.post(f"/orders/{order['id']}/close")


def fulfill_order(simulation):
    order, lines = choose_portions(simulation, get_remaining_count)
    warehouse_id = simulation.choose_warehouse_id()
    simulation.post(f"/orders/{order['id']}/fulfillments", lines=lines, warehouseId=warehouse_id)


def reverse_fulfillment(simulation):
    events = [event for order in simulation.list_records("orders") for event in order["events"]]
    fulfillment = simulation.choose(filter_records(events, type="fulfillment"))
    simulation.post(f"/fulfillments/{fulfillment['id']}/reverse")


def return_lines(simulation):
    order, portions = choose_portions(simulation, get_returnable_count)
    lines = [{**portion, "isDamaged": simulation.choose([True, False])} for portion in portions]
    warehouse_id = simulation.choose_warehouse_id()
    simulation.post(f"/orders/{order['id']}/returns", lines=lines, warehouseId=warehouse_id)


def adjust_price(simulation):
    order = simulation.choose_record("orders", status=BILLED_STATUSES)
    net_amount = sum(read_decimals(order, "total", "adjustmentAmount"))
    if simulation.choose([True, False]):
        amount = simulation.choose(["0.01", "33.33", "5000.00"])
    else:
        amount = f"-{simulation.choose_near_limit(net_amount, '0.01')}"
    simulation.post(f"/orders/{order['id']}/price-adjustments", amount=amount, note="As agreed")


def create_counter_sale(simulation):
    receipt = {"method": "cash", "discountAmount": simulation.choose(["0.00", "0.17"])}
    simulation.post("/counter-sales", receipt=receipt, **build_order(simulation, "sale"))


# Relative frequencies.
ORDER_OPERATIONS = {
    create_order: 4,
    edit_draft: 1,
    delete_draft: 1,
    confirm_order: 2,
    cancel_order: 1,
    close_order: 2,
    fulfill_order: 8,
    reverse_fulfillment: 2,
    return_lines: 3,
    adjust_price: 2,
    create_counter_sale: 1,
}
