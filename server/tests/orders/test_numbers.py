import time_machine

from panebook.orders.models import OrderNumberSequence
from tests.support.shop import Shop


def create_draft(shop, kind="sale", date="2026-03-01"):
    return shop.create_order(kind, date=date, status="draft")


def test_numbers_count_up_from_first_save(shop):
    numbers = [create_draft(shop)["number"] for _ in range(2)]

    assert numbers == ["SO-20260301-001", "SO-20260301-002"]


def test_sequence_is_per_kind(shop):
    create_draft(shop)

    assert create_draft(shop, "purchase")["number"] == "PO-20260301-001"


def test_sequence_is_per_day(shop):
    create_draft(shop)

    assert create_draft(shop, date="2026-03-02")["number"] == "SO-20260302-001"


def test_sequence_is_per_company(shop):
    create_draft(shop)

    assert create_draft(Shop())["number"] == "SO-20260301-001"


def test_sequence_grows_past_999(shop):
    create_draft(shop)
    OrderNumberSequence.objects.update(last_value=999)

    assert create_draft(shop)["number"] == "SO-20260301-1000"


def test_number_of_deleted_draft_is_not_reused(shop):
    shop.owner.delete(f"/orders/{create_draft(shop)['id']}")

    assert create_draft(shop)["number"] == "SO-20260301-002"


def test_number_is_kept_when_date_changes(shop):
    order = shop.owner.patch(f"/orders/{create_draft(shop)['id']}", date="2026-03-05")

    assert order["number"] == "SO-20260301-001"


@time_machine.travel("2027-01-31T23:30:00Z")
def test_default_date_uses_company_time_zone(db):
    shop = Shop(timeZone="Asia/Shanghai")

    assert shop.create_order("sale")["number"] == "SO-20270201-001"
