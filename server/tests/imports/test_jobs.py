from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine
from django.core.files.storage import default_storage
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from kombu.exceptions import OperationalError

from panebook.api.imports.tasks import run_import
from panebook.imports.models import ImportJob
from tests.support.api_client import ApiClient, ApiError
from tests.support.assertions import expect_refusal
from tests.support.imports import (
    PRODUCTS_CSV,
    commit_review,
    import_file,
    list_fields,
    review_file,
)

NOT_READY = "409 import_not_ready: This file has errors or is still being checked."
STALE = (
    "409 import_stale: Your records changed after this file was checked, so nothing was imported."
    " Review it again."
)


def test_review_changes_no_record(shop):
    snapshot = shop.owner.get("/sync")

    review = review_file(shop, PRODUCTS_CSV)

    assert (review["status"], review["rowCount"]) == ("ready", 3)
    assert shop.owner.get("/sync") == snapshot


def test_repeated_upload_returns_the_first_import(shop):
    client_id = str(uuid4())
    review = review_file(shop, PRODUCTS_CSV, clientId=client_id)

    assert review_file(shop, PRODUCTS_CSV, clientId=client_id)["id"] == review["id"]


def test_messages_follow_the_language_of_the_upload(shop):
    shop.owner = ApiClient(shop.owner.token, accept_language="zh")

    [error] = review_file(shop, "品名,售价\n白玻,面议")["errors"]

    assert error["message"] == "“面议”不是数字。"


def test_file_with_one_wrong_row_imports_nothing(shop):
    review = review_file(shop, "Name,Sale price\nClear,180\nGrey,free")

    with expect_refusal(shop, NOT_READY):
        commit_review(shop, review)


def test_unparsed_file_cannot_be_committed(shop):
    with patch.object(run_import, "delay"):
        review = review_file(shop, PRODUCTS_CSV)

    with expect_refusal(shop, NOT_READY):
        commit_review(shop, review)


def test_barcode_taken_after_the_review_imports_nothing(shop):
    review = review_file(shop, PRODUCTS_CSV)
    shop.create_product(barcode="6932170012345")

    with expect_refusal(shop, STALE):
        commit_review(shop, review)


def test_product_created_after_the_review_is_not_overwritten(shop):
    review = review_file(shop, PRODUCTS_CSV)
    shop.create_product(sku="CL-6", name="Mirror")

    with expect_refusal(shop, STALE):
        commit_review(shop, review)


def test_renewed_review_can_be_committed(shop):
    review = review_file(shop, PRODUCTS_CSV)
    shop.create_product(sku="CL-6", name="Mirror")

    shop.owner.patch(f"/imports/{review['id']}")

    assert commit_review(shop, review)["rowCounts"]["updated"] == 1


def test_second_commit_returns_the_completed_import(shop):
    job = import_file(shop, PRODUCTS_CSV)

    assert commit_review(shop, job) == job
    assert len(list_fields(shop, "movements", "id")) == 3


def test_two_reviews_of_one_file_post_its_stock_once(shop):
    reviews = [review_file(shop, PRODUCTS_CSV), review_file(shop, PRODUCTS_CSV)]

    for review in reviews:
        commit_review(shop, review)

    assert list_fields(shop, "stockLevels", "qty") == [("1200.000",), ("223.260",), ("50.000",)]


def test_query_count_does_not_grow_with_the_row_count(shop):
    def count_queries(skus):
        content = "\n".join(["Name,SKU,Quantity", *(f"Clear,{sku},5" for sku in skus)])
        with CaptureQueriesContext(connection) as queries:
            import_file(shop, content)
        return len(queries)

    assert count_queries(range(100)) == count_queries(["A"])


def test_large_batch_stores_every_value_exactly(shop):
    rows = (f'"a\tb\\N",{sku},2,0.35' for sku in range(100))

    import_file(shop, "\n".join(["Name,SKU,Quantity,Opening cost", *rows]))

    assert list_fields(shop, "products", "name", "barcode") == [("a\tb\\N", None)] * 100
    assert list_fields(shop, "stockLevels", "qty", "stockValue") == [("2.000", "0.70")] * 100
    assert list_fields(shop, "movements", "type", "sourceType") == [("in", "opening")] * 100


def test_other_owner_cannot_read_the_import(shop):
    review = review_file(shop, PRODUCTS_CSV)

    with pytest.raises(ApiError, match="404 not_found"):
        shop.add_member("owner").get(f"/imports/{review['id']}")


def test_expired_import_cannot_be_committed(shop):
    review = review_file(shop, PRODUCTS_CSV)

    with (
        time_machine.travel(timezone.now() + timedelta(hours=24)),
        expect_refusal(shop, "404 not_found: This import has expired. Choose the file again."),
    ):
        commit_review(shop, review)


def test_next_job_deletes_an_expired_upload(shop):
    path = f"imports/{review_file(shop, PRODUCTS_CSV)['id']}"
    assert default_storage.exists(path)

    with time_machine.travel(timezone.now() + timedelta(hours=24)):
        review_file(shop, PRODUCTS_CSV)

    assert not default_storage.exists(path)
    assert ImportJob.objects.count() == 1


def test_unreachable_broker_is_refused_without_a_stored_import(shop):
    with (
        patch.object(run_import, "delay", side_effect=OperationalError),
        pytest.raises(ApiError, match="503 import_unavailable"),
    ):
        review_file(shop, PRODUCTS_CSV)

    assert not ImportJob.objects.exists()


def test_storage_failure_fails_the_import(shop):
    with patch.object(default_storage, "open", side_effect=OSError):
        review = review_file(shop, PRODUCTS_CSV)

    assert review["errors"][0]["message"] == "The file could not be checked. Try again."
