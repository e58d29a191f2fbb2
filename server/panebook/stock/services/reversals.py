from collections.abc import Sequence
from dataclasses import replace
from typing import Unpack
from uuid import UUID

from panebook.companies.records import upsert_records
from panebook.companies.writes import WriteContext
from panebook.stock.errors import AlreadyReversedError, IrreversibleMovementError
from panebook.stock.ledger import MovementRequest, PostingOptions, post_movements
from panebook.stock.models import MovementType, SourceType, StockMovement

REVERSAL_TYPES: dict[str, MovementType] = {
    MovementType.IN: MovementType.OUT,
    MovementType.OUT: MovementType.IN,
    MovementType.ADJUST: MovementType.ADJUST,
}


def reverse_movement(
    write_context: WriteContext,
    movement: StockMovement,
    *,
    reversal_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> StockMovement:
    """Post the opposite of a scan or a breakage."""
    is_entered_directly = movement.source_id is None and movement.reverses_id is None
    if (
        movement.source_type not in (SourceType.SCAN, SourceType.BREAKAGE)
        or not is_entered_directly
    ):
        raise IrreversibleMovementError
    [request] = prepare_reversals(write_context, [movement])
    return post_movements(write_context, [replace(request, movement_id=reversal_id)], **options)[0]


def prepare_reversals(
    write_context: WriteContext, movements: Sequence[StockMovement]
) -> list[MovementRequest]:
    """Mark movements as reversed and return their opposites, which the caller must post.

    movements were posted by one write, in one warehouse.
    """
    for movement in movements:
        if movement.is_reversed:
            raise AlreadyReversedError
        movement.is_reversed = True
    upsert_records(write_context, movements)
    averaged_product_ids = _find_products_averaged_since(movements)
    return [
        MovementRequest(
            product=movement.product,
            warehouse=movement.warehouse,
            type=REVERSAL_TYPES[movement.type],
            source_type=movement.source_type,
            source_id=movement.source_id,
            source_number=movement.source_number,
            reason=movement.reason,
            qty=-movement.qty,
            booked_amount=-movement.cost_amount,
            leaves_at_booked_amount=movement.product_id not in averaged_product_ids,
            reverses_id=movement.id,
        )
        for movement in movements
    ]


def _find_products_averaged_since(movements: Sequence[StockMovement]) -> set[UUID]:
    """Return the products that a later stock-out or revaluation has valued at an average."""
    later_movements = StockMovement.objects.filter(
        product_id__in=[movement.product_id for movement in movements],
        warehouse_id=movements[0].warehouse_id,
        created_at__gt=movements[0].created_at,
        qty__lte=0,
        is_reversed=False,
    )
    # An exact reversal and the movement that it undoes leave the other costs intact.
    averaged_movements = later_movements.exclude(reverses__isnull=False, variance_amount=0)
    return set(averaged_movements.values_list("product_id", flat=True).distinct())
