"""Runs random sequences of every operation through the API and checks that all figures agree.

The sequences are the same on every run. PROPERTY_SEQUENCE_COUNT=200 runs that many new ones.
"""

import os

import pytest
import time_machine
from hypothesis import Phase, event, given, note, settings, strategies

from tests.properties.invariants.money import MONEY_INVARIANTS
from tests.properties.invariants.orders import ORDER_INVARIANTS
from tests.properties.invariants.reports import REPORT_INVARIANTS
from tests.properties.invariants.stock import STOCK_INVARIANTS
from tests.properties.operations.money import MONEY_OPERATIONS
from tests.properties.operations.orders import (
    ORDER_OPERATIONS,
    adjust_price,
    cancel_order,
    create_order,
)
from tests.properties.operations.stock import STOCK_OPERATIONS
from tests.properties.simulation import TODAY, NoCandidateError, Simulation
from tests.support.api_client import ApiError

OPERATION_MIXES = {
    "all": STOCK_OPERATIONS | ORDER_OPERATIONS | MONEY_OPERATIONS,
    # Credit, refunds and voids interact only in long chains on one contact.
    "money": MONEY_OPERATIONS | {create_order: 2, cancel_order: 1, adjust_price: 4},
}
RECORD_INVARIANTS = [*STOCK_INVARIANTS, *ORDER_INVARIANTS, *MONEY_INVARIANTS]
# Low enough for a snapshot, which is bounded, to hold every record.
OPERATION_COUNT = 100


def run_operation(simulation, operation):
    """Run operation, check the records, and return the outcome."""
    try:
        operation(simulation)
    except NoCandidateError:
        return "skipped"
    except ApiError as error:
        if error.status_code != 409:
            raise
        assert simulation.fetch_snapshot() == simulation.snapshot
        return error.body["code"]
    simulation.snapshot = simulation.fetch_snapshot()
    for check_invariant in RECORD_INVARIANTS:
        check_invariant(simulation.snapshot)
    return "saved"


@pytest.mark.django_db
@pytest.mark.parametrize("weights", OPERATION_MIXES.values(), ids=OPERATION_MIXES)
@settings(
    max_examples=int(os.environ.get("PROPERTY_SEQUENCE_COUNT", "3")),
    derandomize="PROPERTY_SEQUENCE_COUNT" not in os.environ,
    database=None,
    deadline=None,
    print_blob=True,
    # An example is only a seed, so shrinking cannot simplify it.
    phases=[Phase.generate],
)
@given(random=strategies.randoms(use_true_random=True))
def test_figures_agree_after_any_sequence_of_operations(weights, random):
    with time_machine.travel(f"{TODAY}T04:00:00Z"):
        simulation = Simulation(random)
        for operation in random.choices([*weights], weights.values(), k=OPERATION_COUNT):
            note(operation.__name__)
            event(f"{operation.__name__}: {run_operation(simulation, operation)}")
        for check_invariant in REPORT_INVARIANTS:
            check_invariant(simulation.owner, simulation.snapshot)
