from tests.support.reports import freeze_clock  # noqa: F401
