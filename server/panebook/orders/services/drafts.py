"""Creating, editing and deleting orders."""

import datetime
from collections.abc import Sequence
from typing import Any

from panebook.common.decimals import sum_decimals
from panebook.common.limits import check_amount_limit
from panebook.companies.master_records import check_not_archived
from panebook.companies.models import Company, Member, Warehouse
from panebook.companies.records import assign_fields, delete_record, save_record
from panebook.companies.selectors import get_record, get_records_by_id
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact
from panebook.orders.errors import WrongContactKindError
from panebook.orders.events import check_status
from panebook.orders.models import (
    ORDER_CONTACT_KINDS,
    Order,
    OrderKind,
    OrderLine,
    OrderNumberSequence,
    OrderStatus,
)
from panebook.orders.pricing import OrderLineInput, build_order_line
from panebook.orders.selectors import get_order_permission
from panebook.orders.services.status import confirm_order
from panebook.products.models import Product

NUMBER_PREFIXES: dict[str, str] = {OrderKind.SALE: "SO", OrderKind.PURCHASE: "PO"}


def create_order(
    write_context: WriteContext,
    *,
    lines: Sequence[OrderLineInput],
    date: datetime.date | None = None,
    status: str = OrderStatus.DRAFT,
    **values: Any,
) -> Order:
    company = write_context.company
    order = Order(member_id=write_context.member.id, date=date or company.get_today(), **values)
    write_context.member.require_permission(get_order_permission(order.kind))
    _load_references(write_context.member, order)
    order.number = _issue_number(company, order)
    _save_with_lines(write_context, order, lines)
    return _apply_status(write_context, order, status)


def update_order(
    write_context: WriteContext,
    order: Order,
    *,
    lines: Sequence[OrderLineInput] | None = None,
    status: str = OrderStatus.DRAFT,
    **changes: Any,
) -> Order:
    """Edit a draft. lines, if given, replaces all of its lines."""
    check_status(order, OrderStatus.DRAFT)
    assign_fields(order, changes)
    _load_references(write_context.member, order)
    if lines is None:
        save_record(write_context, order)
    else:
        order.lines.all().delete()
        _save_with_lines(write_context, order, lines)
    return _apply_status(write_context, order, status)


def delete_order(write_context: WriteContext, order: Order) -> None:
    check_status(order, OrderStatus.DRAFT)
    delete_record(write_context, order)


def _apply_status(write_context: WriteContext, order: Order, status: str) -> Order:
    if status == OrderStatus.CONFIRMED:
        return confirm_order(write_context, order, date=order.date)
    return order


def _load_references(member: Member, order: Order) -> None:
    """Load order.contact and order.warehouse from ids that the client sent, and check them."""
    order.contact = get_record(Contact, member, order.contact_id)
    order.warehouse = get_record(Warehouse, member, order.warehouse_id)
    if order.contact.kind != ORDER_CONTACT_KINDS[order.kind]:
        raise WrongContactKindError
    check_not_archived(order.contact)
    check_not_archived(order.warehouse)


def _issue_number(company: Company, order: Order) -> str:
    prefix = f"{NUMBER_PREFIXES[order.kind]}-{order.date:%Y%m%d}"
    sequence = OrderNumberSequence.objects.get_or_create(company=company, prefix=prefix)[0]
    sequence.last_value += 1
    sequence.save(update_fields=["last_value"])
    return f"{prefix}-{sequence.last_value:03d}"


def _save_with_lines(
    write_context: WriteContext, order: Order, line_inputs: Sequence[OrderLineInput]
) -> None:
    product_ids = (line_input["product_id"] for line_input in line_inputs)
    products = get_records_by_id(Product, write_context.member, product_ids)
    lines = []
    for index, line_input in enumerate(line_inputs):
        product = products[line_input["product_id"]]
        check_not_archived(product)
        lines.append(build_order_line(write_context.company, order, product, index, line_input))
    order.total = order.outstanding_amount = sum_decimals(line.amount for line in lines)
    check_amount_limit(order.total)
    save_record(write_context, order)
    OrderLine.objects.bulk_create(lines)
