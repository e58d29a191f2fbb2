from tests.properties.simulation import PRICES


def choose_level(simulation):
    product = simulation.choose_record("products")
    return {"productId": product["id"], "warehouseId": simulation.choose_warehouse_id()}


def choose_movement(simulation):
    level = choose_level(simulation)
    product = simulation.choose_record("products", id=level["productId"])
    return {**level, "qty": simulation.choose_qty(product)}


def choose_stock_out(simulation):
    movement = choose_movement(simulation)
    stock_qty = simulation.get_stock_qty(movement["productId"], movement["warehouseId"])
    qty = simulation.choose([movement["qty"], simulation.choose_near_limit(stock_qty, "0.001")])
    return {**movement, "qty": qty}


def scan_in(simulation):
    unit_cost = simulation.choose([None, None, *PRICES])
    simulation.post("/movements", type="in", unitCost=unit_cost, **choose_movement(simulation))


def scan_out(simulation):
    simulation.post("/movements", type="out", **choose_stock_out(simulation))


def record_breakage(simulation):
    reason = simulation.choose(["handling", "cutting"])
    simulation.post("/breakages", reason=reason, **choose_stock_out(simulation))


def reverse_movement(simulation):
    movement = simulation.choose_record("movements", sourceType=["scan", "breakage"])
    simulation.post(f"/movements/{movement['id']}/reverse")


def correct_cost(simulation):
    simulation.post("/revaluations", avgCost=simulation.choose(PRICES), **choose_level(simulation))


def transfer_stock(simulation):
    source, destination = simulation.random.sample(simulation.list_records("warehouses"), 2)
    lines = [
        {"productId": product["id"], "qty": simulation.choose_qty(product)}
        for product in simulation.choose_subset(simulation.list_records("products"))
    ]
    simulation.post(
        "/transfers", fromWarehouseId=source["id"], toWarehouseId=destination["id"], lines=lines
    )


def count_stock(simulation):
    warehouse_id = simulation.choose_warehouse_id()
    lines = [
        {
            "productId": product["id"],
            "expectedQty": simulation.get_stock_qty(product["id"], warehouse_id),
            "countedQty": simulation.choose(["0", "41", "77", simulation.choose_qty(product)]),
        }
        for product in simulation.choose_subset(simulation.list_records("products"))
    ]
    simulation.post("/stock-counts", warehouseId=warehouse_id, lines=lines)


def convert_sheets(simulation):
    sheet_product = simulation.choose_record("products", unit="sheet")
    simulation.post(
        "/conversions",
        fromProductId=sheet_product["id"],
        toProductId=simulation.choose_record("products", unit="m2")["id"],
        warehouseId=simulation.choose_warehouse_id(),
        qty=simulation.choose_qty(sheet_product),
    )


# Relative frequencies.
STOCK_OPERATIONS = {
    scan_in: 2,
    scan_out: 1,
    record_breakage: 1,
    reverse_movement: 2,
    correct_cost: 1,
    transfer_stock: 1,
    count_stock: 1,
    convert_sheets: 1,
}
