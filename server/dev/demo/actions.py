"""Single writes of the demo company, each made by the member whose job it is."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from dev.demo.shop import DemoShop
from panebook.companies.roles import Role
from panebook.contacts.models import ContactKind
from panebook.finance.models import EntryType, FinanceEntry, PaymentMethod
from panebook.finance.services.entries import create_finance_entry
from panebook.orders.models import Order, OrderKind, OrderStatus
from panebook.orders.pricing import OrderLineInput
from panebook.orders.services.drafts import create_order
from panebook.orders.services.fulfillments import fulfill_order

Quantities = Mapping[str, Decimal | int]

ORDER_ROLES: dict[str, Role] = {
    OrderKind.SALE: Role.SALES,
    OrderKind.PURCHASE: Role.PURCHASER,
}


def build_sale_lines(shop: DemoShop, quantities: Quantities) -> list[OrderLineInput]:
    return [
        {
            "product_id": shop.products[sku].id,
            "qty": Decimal(qty),
            "unit_price": shop.products[sku].sale_price,
        }
        for sku, qty in quantities.items()
    ]


def build_purchase_lines(shop: DemoShop, quantities: Quantities) -> list[OrderLineInput]:
    """Return lines whose prices differ from the products' by a few percent, as glass prices do."""
    price_factor = Decimal(shop.random.randint(95, 105)) / 100
    return [
        {
            "product_id": shop.products[sku].id,
            "qty": Decimal(qty),
            "unit_price": round(shop.products[sku].purchase_price * price_factor, 0),
        }
        for sku, qty in quantities.items()
    ]


def build_cut_line(
    shop: DemoShop, sku: str, size_mm: tuple[int, int], piece_count: int
) -> OrderLineInput:
    return {
        "product_id": shop.products[sku].id,
        "unit_price": shop.products[sku].sale_price,
        "width_mm": size_mm[0],
        "height_mm": size_mm[1],
        "piece_count": piece_count,
        "edging_price_per_m": Decimal(5),
    }


def place_order(
    shop: DemoShop,
    contact_name: str,
    lines: list[OrderLineInput],
    *,
    role: Role | None = None,
    status: OrderStatus = OrderStatus.CONFIRMED,
    note: str | None = None,
) -> Order:
    contact = shop.contacts[contact_name]
    kind = OrderKind.SALE if contact.kind == ContactKind.CUSTOMER else OrderKind.PURCHASE
    return shop.write(
        role or ORDER_ROLES[kind],
        create_order,
        kind=kind,
        status=status,
        contact_id=contact.id,
        warehouse_id=shop.main_warehouse.id,
        lines=lines,
        note=note,
    )


def reload_order(order: Order) -> Order:
    """Return a new instance, because services save order.contact, which other writes change."""
    return Order.objects.select_related("contact").get(id=order.id)


def deliver_order(shop: DemoShop, order: Order, *, is_partial: bool = False) -> Order:
    """Ship or receive all of order, or half of each line if is_partial."""
    lines = [
        {
            "line_id": line.id,
            "qty": line.qty // 2 if is_partial else line.qty,
            "piece_count": line.piece_count,
        }
        for line in order.lines.all()
    ]
    return shop.write(Role.WAREHOUSE, fulfill_order, reload_order(order), lines=lines)


def record_entry(
    shop: DemoShop,
    role: Role,
    entry_type: EntryType,
    amount: Decimal | int,
    method: str = PaymentMethod.BANK_TRANSFER,
    **values: Any,
) -> FinanceEntry:
    return shop.write(
        role,
        create_finance_entry,
        type=entry_type,
        amount=Decimal(amount),
        method=method,
        **values,
    )


def pay_order(shop: DemoShop, order: Order, amount: Decimal | int, **values: Any) -> FinanceEntry:
    entry_type = EntryType.RECEIPT if order.kind == OrderKind.SALE else EntryType.PAYMENT
    role = ORDER_ROLES[order.kind]
    return record_entry(shop, role, entry_type, amount, order_id=order.id, **values)
