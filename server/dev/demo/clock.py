import datetime
from random import Random
from zoneinfo import ZoneInfo

from time_machine import Traveller

TIME_ZONE = ZoneInfo("Asia/Shanghai")
OPENING_TIME = datetime.time(8, 30)
CLOSING_TIME = datetime.time(18, 0)
MIN_DAY_DURATION = datetime.timedelta(hours=2)


class BusinessClock:
    """Moves the process's clock through the business hours of past days, never beyond now."""

    def __init__(self, traveller: Traveller, now: datetime.datetime) -> None:
        self.traveller = traveller
        self.now = now.astimezone(TIME_ZONE)
        self.random = Random(0)

    def start_day(self, days_ago: int) -> None:
        self.days_ago = days_ago
        self.date = self.now.date() - datetime.timedelta(days=days_ago)
        self.end_time = min(self._build_timestamp(CLOSING_TIME), self.now)
        # Today starts earlier than usual if the shop has only just opened, or not yet.
        start_time = min(self._build_timestamp(OPENING_TIME), self.end_time - MIN_DAY_DURATION)
        self._move_to(max(start_time, self._build_timestamp(datetime.time.min)))

    def advance_time(self) -> None:
        """Skip a random fraction of the rest of the day, so that any number of writes fits."""
        self._move_to(self.time + (self.end_time - self.time) * self.random.uniform(0.04, 0.2))

    def _build_timestamp(self, time: datetime.time) -> datetime.datetime:
        return datetime.datetime.combine(self.date, time, TIME_ZONE)

    def _move_to(self, time: datetime.datetime) -> None:
        self.time = time
        # A datetime with a ZoneInfo would also change the time zone of the process.
        self.traveller.move_to(time.timestamp())
