"""A company with varied master records, and the random choices that operations make in it."""

from decimal import Decimal

from tests.properties.records import filter_records
from tests.support.shop import Shop

TODAY = "2026-03-10"
# These cross a week, a month and a year boundary.
DATES = ["2025-12-31", "2026-01-01", "2026-02-28", "2026-03-02", TODAY]
PRICES = ["0.00", "0.01", "0.17", "16.83", "33.33", "130.00", "9999.99"]
QUANTITIES = {
    "sheet": ["1", "2", "3", "7", "30"],
    # Includes the rounded areas of one, two and three sheets of 2440 × 1830.
    "m2": ["0.001", "0.333", "4.465", "8.930", "13.396", "50"],
}


class NoCandidateError(Exception):
    """The company has no record that the operation applies to."""


class Simulation:
    def __init__(self, random):
        self.random = random
        self.shop = shop = Shop()
        self.owner = shop.owner
        shop.owner.patch(f"/companies/{shop.company['id']}", minBillableAreaM2="0.3")
        shop.create_warehouse()
        for kind in ["customer", "customer", "supplier"]:
            shop.owner.post("/contacts", kind=kind, name=kind)
        for fields in [
            {"unit": "sheet"},
            {"unit": "sheet", "purchasePriceUnit": "m2", "salePriceUnit": "m2"},
            {"unit": "m2"},
            {"unit": "m2", "widthMm": None, "heightMm": None},
        ]:
            product = shop.create_product(purchasePrice=random.choice(PRICES), **fields)
            shop.scan_in("40", productId=product["id"], date=DATES[0])
        self.snapshot = self.fetch_snapshot()

    def fetch_snapshot(self):
        return self.owner.get("/sync")

    def post(self, path, **body):
        return self.owner.post(path, date=self.choose(DATES), **body)

    def choose(self, candidates):
        if not candidates:
            raise NoCandidateError
        return self.random.choice(candidates)

    def choose_subset(self, candidates):
        return self.random.sample(candidates, self.choose(range(1, len(candidates) + 1)))

    def list_records(self, table_name, **fields):
        """Return matching records in creation order, so that a seed always chooses the same."""
        records = filter_records(self.snapshot[table_name], **fields)
        return sorted(records, key=lambda record: record["createdAt"])

    def choose_record(self, table_name, **fields):
        return self.choose(self.list_records(table_name, **fields))

    def choose_warehouse_id(self):
        main_warehouse, other_warehouse = self.list_records("warehouses")
        return (main_warehouse if self.random.random() < 0.85 else other_warehouse)["id"]

    def choose_qty(self, product):
        return self.choose(QUANTITIES[product["unit"]])

    def choose_near_limit(self, limit, step):
        """Return a multiple of step: a part of limit, all of it, or one step too much."""
        step = Decimal(step)
        step_count = int(Decimal(limit) / step)
        partial_count = self.choose(range(1, step_count + 1))
        counts = [partial_count, step_count, step_count + 1]
        return str(self.random.choices(counts, weights=[5, 4, 1])[0] * step)

    def get_stock_qty(self, product_id, warehouse_id):
        levels = self.snapshot["stockLevels"]
        matches = filter_records(levels, productId=product_id, warehouseId=warehouse_id)
        return matches[0]["qty"] if matches else "0"
