import datetime

import pytest

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
FEBRUARY = {"startDate": "2027-02-01", "endDate": "2027-02-28"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """Makes 15 January 2027 the default date of every record."""
    time_machine.move_to(datetime.datetime(2027, 1, 15, 4, tzinfo=datetime.UTC))


def pick_columns(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]
