"""The recurring trade of the demo company, drawn from its seeded random generator."""

from collections import defaultdict
from collections.abc import Callable
from decimal import Decimal
from functools import partial

from dev.demo import actions
from dev.demo.shop import DemoShop
from panebook.companies.roles import Role
from panebook.contacts.models import ContactKind
from panebook.finance.models import EntryType, PaymentMethod
from panebook.finance.services.counter_sales import create_counter_sale
from panebook.orders.models import Order
from panebook.orders.pricing import OrderLineInput
from panebook.products.models import Unit
from panebook.stock.services.transfers import post_transfer

WALK_IN_CUSTOMER = "Walk-in customer"
CATEGORY_SUPPLIERS = [
    ("Float", "Northern Float Glass"),
    ("Tinted and coated", "Skyline Coated Glass"),
    ("Safety", "Anchor Safety Glass"),
    ("Mirror and decorative", "Silver Lake Mirrors"),
]
RESTOCK_INTERVAL_DAYS = 3
SHOP_FLOOR_SKUS = [
    "CL-3-1830",
    "CL-4-1830",
    "CL-5-2440",
    "CL-6-2440",
    "MR-3-1830",
    "PT-4-1830",
]
SHOP_FLOOR_QTY = 16
CUT_SIZES_MM = [(425, 308), (900, 600), (1200, 800), (1500, 450), (1800, 700)]
COUNTER_METHODS = [PaymentMethod.CASH, PaymentMethod.WECHAT, PaymentMethod.ALIPAY]
# By day of the month.
MONTHLY_ENTRIES = {
    1: (EntryType.EXPENSE, 14_000, PaymentMethod.BANK_TRANSFER, "Rent"),
    5: (EntryType.EXPENSE, 1_860, PaymentMethod.ALIPAY, "Electricity and water"),
    10: (EntryType.EXPENSE, 24_500, PaymentMethod.BANK_TRANSFER, "Wages"),
    18: (EntryType.EXPENSE, 2_350, PaymentMethod.CARD, "Truck fuel and tolls"),
    25: (EntryType.INCOME, 680, PaymentMethod.CASH, "Offcuts sold for recycling"),
}


class Routine:
    def __init__(self, shop: DemoShop) -> None:
        self.shop = shop
        self.random = shop.random
        self.customer_names = [
            name
            for name, contact in shop.contacts.items()
            if contact.kind == ContactKind.CUSTOMER and name != WALK_IN_CUSTOMER
        ]
        # By days_ago. Those that fall after today never run, which leaves their orders open.
        self.scheduled_writes: dict[int, list[Callable[[], object]]] = defaultdict(list)

    def run_day(self) -> None:
        days_ago = self.shop.clock.days_ago
        if days_ago % 14 == 5:
            self._refill_shop_floor()
        for _ in range(self.random.randint(1, 2)):
            self._sell_on_account()
        for scheduled_write in self.scheduled_writes[days_ago]:
            scheduled_write()
        if days_ago % 3 == 0:
            self._sell_at_counter()
        restock_index, remainder = divmod(days_ago, RESTOCK_INTERVAL_DAYS)
        if remainder == 2:
            self._restock_category(*CATEGORY_SUPPLIERS[restock_index % len(CATEGORY_SUPPLIERS)])
        if monthly_entry := MONTHLY_ENTRIES.get(self.shop.clock.date.day):
            entry_type, amount, method, note = monthly_entry
            actions.record_entry(self.shop, Role.OWNER, entry_type, amount, method, note=note)

    def _schedule_write(self, delay_days: int, write: Callable[[], object]) -> None:
        self.scheduled_writes[self.shop.clock.days_ago - delay_days].append(write)

    def _sell_on_account(self) -> None:
        stock = self.shop.get_quantities(self.shop.main_warehouse)
        # With lines of at most a sixth of the target, a third stays for the scenarios.
        skus = [sku for sku, qty in stock.items() if qty > self.shop.target_quantities[sku] / 2]
        order = actions.place_order(
            self.shop,
            self.random.choice(self.customer_names),
            [self._draw_line(sku) for sku in self.random.sample(skus, self.random.randint(1, 4))],
            role=Role.OWNER if self.random.random() < 0.3 else Role.SALES,
        )
        actions.deliver_order(self.shop, order)
        self._schedule_write(self.random.randint(1, 18), partial(self._collect_receipt, order))

    def _draw_line(self, sku: str) -> OrderLineInput:
        qty = self.random.randint(2, self.shop.target_quantities[sku] // 6)
        if self.shop.products[sku].unit == Unit.M2:
            return actions.build_cut_line(self.shop, sku, self.random.choice(CUT_SIZES_MM), qty)
        return actions.build_sale_lines(self.shop, {sku: qty})[0]

    def _collect_receipt(self, order: Order) -> None:
        round_off = order.total % 10 if self.random.random() < 0.3 else Decimal(0)
        method = PaymentMethod.WECHAT if order.total < 3000 else PaymentMethod.BANK_TRANSFER
        actions.pay_order(
            self.shop,
            order,
            order.total - round_off,
            discount_amount=round_off,
            method=method,
        )

    def _sell_at_counter(self) -> None:
        quantities = {self.random.choice(SHOP_FLOOR_SKUS): self.random.randint(1, 3)}
        self.shop.write(
            Role.SALES,
            create_counter_sale,
            contact_id=self.shop.contacts[WALK_IN_CUSTOMER].id,
            warehouse_id=self.shop.shop_floor.id,
            lines=actions.build_sale_lines(self.shop, quantities),
            receipt={"method": self.random.choice(COUNTER_METHODS)},
        )

    def _refill_shop_floor(self) -> None:
        stock = self.shop.get_quantities(self.shop.shop_floor)
        self.shop.write(
            Role.WAREHOUSE,
            post_transfer,
            from_warehouse_id=self.shop.main_warehouse.id,
            to_warehouse_id=self.shop.shop_floor.id,
            lines=[
                {
                    "product_id": self.shop.products[sku].id,
                    "qty": SHOP_FLOOR_QTY - stock[sku],
                }
                for sku in SHOP_FLOOR_SKUS
                if stock[sku] < SHOP_FLOOR_QTY
            ],
        )

    def _restock_category(self, category: str, supplier_name: str) -> None:
        quantities = {}
        for sku, qty in self.shop.get_quantities(self.shop.main_warehouse).items():
            missing_qty = (self.shop.target_quantities[sku] - qty) // 5 * 5
            if self.shop.products[sku].category == category and missing_qty > 0:
                quantities[sku] = missing_qty
        if not quantities:
            return
        lines = actions.build_purchase_lines(self.shop, quantities)
        order = actions.place_order(self.shop, supplier_name, lines)
        self._schedule_write(2, partial(actions.deliver_order, self.shop, order))
        self._schedule_write(12, partial(actions.pay_order, self.shop, order, order.total))
