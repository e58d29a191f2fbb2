"""One-off events that give the demo company every kind of record and order status."""

from collections.abc import Callable
from decimal import Decimal

from dev.demo.actions import (
    Quantities,
    build_cut_line,
    build_purchase_lines,
    build_sale_lines,
    deliver_order,
    pay_order,
    place_order,
    record_entry,
)
from dev.demo.shop import DemoShop
from panebook.companies.roles import Role
from panebook.contacts.models import ContactKind
from panebook.finance.models import EntryType, PaymentMethod
from panebook.finance.services.settlements import allocate_credit
from panebook.finance.services.voids import void_finance_entry
from panebook.orders.models import Order, OrderStatus
from panebook.orders.services.price_adjustments import adjust_order_price
from panebook.orders.services.returns import return_order_lines
from panebook.orders.services.status import cancel_order, close_order
from panebook.stock.models import BreakageReason, MovementType
from panebook.stock.services.conversions import post_conversion
from panebook.stock.services.counts import post_stock_count
from panebook.stock.services.movements import post_breakage, post_scan


def settle_opening_balances(shop: DemoShop) -> None:
    for name in ("Eastside Windows", "Golden Gate Doors", "Northern Float Glass"):
        contact = shop.contacts[name]
        is_customer = contact.kind == ContactKind.CUSTOMER
        entry_type = EntryType.RECEIPT if is_customer else EntryType.PAYMENT
        record_entry(shop, Role.OWNER, entry_type, contact.opening_balance, contact_id=contact.id)


def close_part_shipped_sale(shop: DemoShop) -> None:
    order = _place_sale(shop, "Sunrise Greenhouses", {"CL-4-2440": 40})
    order = deliver_order(shop, order, is_partial=True)
    shop.write(Role.SALES, close_order, order, note="The second greenhouse is postponed")
    pay_order(shop, order, order.outstanding_amount)


def return_to_supplier(shop: DemoShop) -> None:
    order = deliver_order(shop, _place_purchase(shop, "Coastal Glass Imports", {"LI-5-2440": 20}))
    lines = [{"line_id": order.lines.get().id, "qty": Decimal(3)}]
    shop.write(Role.PURCHASER, return_order_lines, order, lines=lines, note="Water stains")
    pay_order(shop, order, order.outstanding_amount)


def correct_sale_price(shop: DemoShop) -> None:
    order = deliver_order(shop, _place_sale(shop, "Golden Gate Doors", {"CL-6-2440": 30}))
    note = "Agreed 168.00 a sheet"
    shop.write(Role.OWNER, adjust_order_price, order, amount=Decimal(-360), note=note)


def count_main_warehouse(shop: DemoShop) -> None:
    differences = {"CL-4-2440": -2, "TP-6-1830": 1, "MR-4-2440": -1}
    lines = [
        {
            "product_id": shop.products[sku].id,
            "expected_qty": qty,
            "counted_qty": qty + differences.get(sku, 0),
        }
        for sku, qty in shop.get_quantities(shop.main_warehouse).items()
    ]
    shop.write(
        Role.WAREHOUSE,
        post_stock_count,
        warehouse_id=shop.main_warehouse.id,
        lines=lines,
    )


def sell_against_prepayment(shop: DemoShop) -> None:
    customer = shop.contacts["Bund Hotel Renovation"]
    record_entry(
        shop,
        Role.SALES,
        EntryType.RECEIPT,
        20_000,
        contact_id=customer.id,
        is_prepayment=True,
        note="Deposit for the bathroom mirrors",
    )
    lines = [build_cut_line(shop, "MR-5-CUT", (1200, 800), 24)]
    order = deliver_order(shop, place_order(shop, customer.name, lines, note="Floors 2 and 3"))
    shop.write(Role.SALES, allocate_credit, order, amount=order.total)


def cancel_sale(shop: DemoShop) -> None:
    order = _place_sale(shop, "Metro Shopfitters", {"TP-10-2440": 6})
    shop.write(Role.SALES, cancel_order, order, note="The customer changed the design")


def void_mistyped_expense(shop: DemoShop) -> None:
    method, note = PaymentMethod.WECHAT, "Suction lifter repair"
    entry = record_entry(shop, Role.OWNER, EntryType.EXPENSE, 4_500, method, note=note)
    shop.write(Role.OWNER, void_finance_entry, entry, note="Wrong amount")
    record_entry(shop, Role.OWNER, EntryType.EXPENSE, 450, method, note=note)


def take_customer_return(shop: DemoShop) -> None:
    order = deliver_order(
        shop, _place_sale(shop, "Brightway Interiors", {"FR-5-2440": 8, "MR-4-2440": 6})
    )
    frosted_line, mirror_line = order.lines.all()
    lines = [
        {"line_id": frosted_line.id, "qty": Decimal(2)},
        {"line_id": mirror_line.id, "qty": Decimal(1), "is_damaged": True},
    ]
    note = "Two left over, one scratched"
    shop.write(Role.SALES, return_order_lines, order, lines=lines, note=note)


def open_sheets_for_cutting(shop: DemoShop) -> None:
    shop.write(
        Role.WAREHOUSE,
        post_conversion,
        from_product_id=shop.products["CL-6-2440"].id,
        to_product_id=shop.products["CL-6-CUT"].id,
        warehouse_id=shop.main_warehouse.id,
        qty=Decimal(6),
    )


def break_sheets(shop: DemoShop) -> None:
    shop.write(
        Role.WAREHOUSE,
        post_breakage,
        product_id=shop.products[shop.random.choice(["CL-4-2440", "CL-5-2440", "GY-5-2440"])].id,
        warehouse_id=shop.main_warehouse.id,
        qty=Decimal(shop.random.randint(1, 3)),
        reason=shop.random.choice([BreakageReason.HANDLING, BreakageReason.IN_TRANSIT]),
    )


def sell_down_to_low_stock(shop: DemoShop) -> None:
    remaining_quantities = {
        "BL-5-2440": 0,
        "BZ-5-2440": 9,
        "FR-8-2440": 5,
        "PT-5-2440": 7,
    }
    stock = shop.get_quantities(shop.main_warehouse)
    quantities = {sku: stock[sku] - qty for sku, qty in remaining_quantities.items()}
    order = deliver_order(shop, _place_sale(shop, "Red Maple Builders", quantities))
    pay_order(shop, order, 10_000)


def start_partial_deliveries(shop: DemoShop) -> None:
    sale = _place_sale(shop, "Pearl River Facades", {"LE-6-3300": 12, "LM-638-2440": 8})
    pay_order(shop, sale, 5_000)
    deliver_order(shop, sale, is_partial=True)
    purchase = _place_purchase(shop, "Anchor Safety Glass", {"TP-8-1830": 30, "LM-638-2440": 20})
    deliver_order(shop, purchase, is_partial=True)


def scan_at_shop_floor(shop: DemoShop) -> None:
    for sku, movement_type in (
        ("CL-6-2440", MovementType.IN),
        ("MR-3-1830", MovementType.OUT),
    ):
        shop.write(
            Role.WAREHOUSE,
            post_scan,
            product_id=shop.products[sku].id,
            warehouse_id=shop.shop_floor.id,
            movement_type=movement_type,
            qty=Decimal(2),
        )


def place_open_orders(shop: DemoShop) -> None:
    lines = build_purchase_lines(shop, {"FR-8-2440": 25, "PT-5-2440": 30})
    place_order(shop, "Silver Lake Mirrors", lines, status=OrderStatus.DRAFT)
    _place_purchase(shop, "Skyline Coated Glass", {"BL-5-2440": 30, "BZ-5-2440": 30})
    lines = [
        build_cut_line(shop, "LI-8-CUT", (900, 350), 12),
        build_cut_line(shop, "CL-6-CUT", (425, 308), 10),
    ]
    note = "Waiting for the final measurements"
    place_order(shop, "Oakline Furniture", lines, status=OrderStatus.DRAFT, note=note)
    _place_sale(shop, "Eastside Windows", {"CL-5-2440": 20, "IG-24-1830": 6})


def _place_sale(shop: DemoShop, customer_name: str, quantities: Quantities) -> Order:
    return place_order(shop, customer_name, build_sale_lines(shop, quantities))


def _place_purchase(shop: DemoShop, supplier_name: str, quantities: Quantities) -> Order:
    return place_order(shop, supplier_name, build_purchase_lines(shop, quantities))


# By days_ago.
SCENARIOS: dict[int, list[Callable[[DemoShop], None]]] = {
    80: [settle_opening_balances],
    62: [break_sheets],
    47: [close_part_shipped_sale],
    38: [correct_sale_price],
    31: [break_sheets],
    24: [return_to_supplier],
    13: [sell_against_prepayment],
    9: [count_main_warehouse],
    7: [cancel_sale, void_mistyped_expense],
    4: [take_customer_return, break_sheets],
    3: [sell_down_to_low_stock],
    2: [open_sheets_for_cutting],
    1: [start_partial_deliveries],
    0: [scan_at_shop_floor, place_open_orders],
}
