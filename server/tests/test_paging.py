from urllib.parse import parse_qsl, urlsplit

from tests.support.assertions import expect_refusal


def test_next_page_continues_after_the_last_row_despite_a_new_record(shop):
    for qty in ["1", "2", "3"]:
        shop.scan_in(qty)
    next_url = urlsplit(shop.owner.get("/movements", pageSize=2)["next"])
    shop.scan_in("4")

    page = shop.owner.get(next_url.path, **dict(parse_qsl(next_url.query)))

    assert [movement["qty"] for movement in page["results"]] == ["1.000"]


def test_malformed_cursor_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: The request is not valid."):
        shop.owner.get("/movements", cursor="x")
