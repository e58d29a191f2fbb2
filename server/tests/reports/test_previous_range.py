import pytest


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_start_date", "expected_end_date"),
    [
        pytest.param("2027-01-08", "2027-01-08", "2027-01-07", "2027-01-07", id="one day"),
        pytest.param("2027-01-01", "2027-01-08", "2026-12-24", "2026-12-31", id="partial month"),
        pytest.param("2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28", id="month"),
        pytest.param("2027-01-01", "2027-03-31", "2026-10-01", "2026-12-31", id="quarter"),
        pytest.param("2025-01-01", "2025-12-31", "2024-01-01", "2024-12-31", id="year"),
    ],
)
def test_previous_range_has_the_same_length(
    shop, start_date, end_date, expected_start_date, expected_end_date
):
    report = shop.owner.get("/reports/sales", startDate=start_date, endDate=end_date)

    assert report["previousRange"] == {
        "startDate": expected_start_date,
        "endDate": expected_end_date,
    }
