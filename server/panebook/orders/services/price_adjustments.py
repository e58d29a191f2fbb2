from decimal import Decimal
from typing import Unpack

from panebook.common.limits import check_amount_limit
from panebook.companies.writes import WriteContext
from panebook.orders.errors import AdjustmentExceedsOrderError
from panebook.orders.events import (
    EventOptions,
    build_event,
    check_status,
    post_event,
    spread_price_adjustment,
)
from panebook.orders.models import BILLED_STATUSES, Order, OrderEventType


def adjust_order_price(
    write_context: WriteContext, order: Order, *, amount: Decimal, **options: Unpack[EventOptions]
) -> Order:
    """Add the signed amount to what a confirmed or completed order bills."""
    check_status(order, *BILLED_STATUSES)
    if order.net_amount + amount < 0:
        raise AdjustmentExceedsOrderError(net_amount=order.net_amount)
    check_amount_limit(order.net_amount + amount)
    event = build_event(write_context, order, OrderEventType.PRICE_ADJUSTMENT, **options)
    return post_event(write_context, event, spread_price_adjustment(order, amount))
