import datetime
from itertools import groupby
from typing import NamedTuple

ONE_DAY = datetime.timedelta(days=1)
PERIOD_GROUPINGS = ["day", "week", "month"]


class DateRange(NamedTuple):
    """Both dates are inclusive."""

    start_date: datetime.date
    end_date: datetime.date

    def __str__(self) -> str:
        if self.start_date == self.end_date:
            return str(self.start_date)
        return f"{self.start_date} – {self.end_date}"

    def list_dates(self) -> list[datetime.date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + offset * ONE_DAY for offset in range(day_count)]

    def get_previous(self) -> "DateRange":
        """Return the range that ends on the day before start_date and is as long as this one.

        The length of whole calendar months is counted in months, and any other in days.
        """
        end_date = self.start_date - ONE_DAY
        next_date = self.end_date + ONE_DAY
        if self.start_date.day != 1 or next_date.day != 1:
            return DateRange(end_date - (self.end_date - self.start_date), end_date)
        month_count = _get_month_index(next_date) - _get_month_index(self.start_date)
        year, month_offset = divmod(_get_month_index(self.start_date) - month_count, 12)
        return DateRange(datetime.date(year, month_offset + 1, 1), end_date)


def split_into_periods(date_range: DateRange, group_by: str) -> list[DateRange]:
    """Return the days, weeks (from Monday) or months of date_range, clipped to it."""
    date_groups = groupby(date_range.list_dates(), lambda date: _get_period_start(date, group_by))
    periods = [list(dates) for _, dates in date_groups]
    return [DateRange(dates[0], dates[-1]) for dates in periods]


def _get_period_start(date: datetime.date, group_by: str) -> datetime.date:
    if group_by == "month":
        return date.replace(day=1)
    if group_by == "week":
        return date - date.weekday() * ONE_DAY
    return date


def _get_month_index(date: datetime.date) -> int:
    return date.year * 12 + date.month - 1
