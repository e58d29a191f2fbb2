from dev.time_zones import TIME_ZONES_PATH, encode_time_zones


def test_app_time_zones_match_tzdata_and_babel() -> None:
    stored_lines = TIME_ZONES_PATH.read_text(encoding="utf-8").splitlines()

    assert stored_lines == encode_time_zones().splitlines(), (
        "Run: python manage.py update_time_zones --settings dev.settings"
    )
