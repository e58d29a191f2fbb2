import datetime
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from panebook.common.decimals import ZERO
from panebook.companies.writes import WriteContext
from panebook.finance.models import EntryType
from panebook.finance.services.entries import create_finance_entry
from panebook.orders.errors import WrongContactKindError
from panebook.orders.models import Order, OrderKind, OrderStatus
from panebook.orders.services.drafts import create_order, update_order
from panebook.orders.services.fulfillments import fulfill_order


def create_counter_sale(
    write_context: WriteContext,
    *,
    receipt: Mapping[str, Any],
    draft: Order | None = None,
    fulfillment_id: UUID | None = None,
    sync_cursor: datetime.datetime | None = None,
    **order_values: Any,
) -> Order:
    """Confirm a sale, ship all of it and record its receipt, all on the order's date.

    order_values are the fields of a new order, or changes to draft if that is given.
    """
    order_values["status"] = OrderStatus.CONFIRMED
    if draft is None:
        order = create_order(write_context, kind=OrderKind.SALE, **order_values)
    elif draft.kind == OrderKind.SALE:
        order = update_order(write_context, draft, **order_values)
    else:
        raise WrongContactKindError
    fulfill_order(
        write_context,
        order,
        lines=[
            {"line_id": line.id, "qty": line.qty, "piece_count": line.piece_count}
            for line in order.lines.all()
        ],
        event_id=fulfillment_id,
        date=order.date,
        sync_cursor=sync_cursor,
    )
    if order.total > 0:
        create_finance_entry(
            write_context,
            type=EntryType.RECEIPT,
            order_id=order.id,
            amount=max(order.total - receipt.get("discount_amount", ZERO), ZERO),
            date=order.date,
            **receipt,
        )
        order.refresh_from_db()
    return order
