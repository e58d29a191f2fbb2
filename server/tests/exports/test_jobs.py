import datetime
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from kombu.exceptions import OperationalError

from panebook.api.exports.tasks import run_export
from panebook.exports.models import Export
from tests.support.api_client import ApiClient, ApiError
from tests.support.assertions import assert_fields


@pytest.fixture
def enqueue_job():
    """Replaces the eager job with a mock, so that an export stays processing."""
    with patch.object(run_export, "delay") as delay:
        yield delay


def post_export(client, **fields):
    return client.post("/exports", **{"type": "stock_value"} | fields)


def test_ready_export_names_its_file(shop):
    export = post_export(shop.owner)

    assert shop.owner.get(f"/exports/{export['id']}") == {
        "id": export["id"],
        "type": "stock_value",
        "status": "ready",
        "fileName": "Stock value 2027-01-15.csv",
        "mimeType": "text/csv",
        "errorMessage": None,
    }


def test_language_defaults_to_accept_language(shop):
    client = ApiClient(shop.owner.token, **{"Accept-Language": "zh"})

    assert post_export(client)["fileName"] == "库存金额 2027-01-15.csv"


def test_file_downloads_with_its_own_accept_header(shop):
    client = ApiClient(shop.owner.token, Accept="text/csv")

    response = client.send("get", f"/exports/{post_export(shop.owner)['id']}/file")

    assert response["Content-Disposition"] == 'attachment; filename="Stock value 2027-01-15.csv"'


def test_file_of_processing_export_is_refused(shop, enqueue_job):
    export = post_export(shop.owner)

    with pytest.raises(ApiError, match="409 export_not_ready"):
        shop.owner.get(f"/exports/{export['id']}/file")


def test_repeated_client_id_starts_one_job(shop, enqueue_job):
    client_id = str(uuid4())
    post_export(shop.owner, clientId=client_id)

    export = post_export(shop.owner, clientId=client_id)

    enqueue_job.assert_called_once_with(export["id"])


def test_export_does_not_advance_the_sync_cursor(shop):
    cursor = shop.owner.get("/sync")["cursor"]

    post_export(shop.owner)

    assert shop.owner.get("/sync")["cursor"] == cursor


def test_unreachable_broker_is_refused_without_a_stored_export(shop, enqueue_job):
    enqueue_job.side_effect = OperationalError

    with pytest.raises(ApiError, match="503 export_unavailable: Files cannot be created right now"):
        post_export(shop.owner)
    assert not Export.objects.exists()


def test_storage_failure_fails_the_export(shop):
    with patch.object(default_storage, "save", side_effect=OSError):
        export = post_export(shop.owner)

    assert_fields(export, status="failed", errorMessage="The file could not be created. Try again.")


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "invoice"},
        {"language": "fr"},
        {"parameters": ["2027-01-01"]},
        {"parameters": {"date": "tomorrow"}},
        {"type": "sales", "parameters": {"startDate": "2027-02-01", "endDate": "2027-01-01"}},
    ],
)
def test_invalid_request_is_refused(shop, fields):
    with pytest.raises(ApiError, match="400 invalid_input"):
        post_export(shop.owner, **fields)


def test_unknown_parameter_is_ignored(shop):
    assert post_export(shop.owner, parameters={"comment": "\x00"})["status"] == "ready"


@pytest.mark.parametrize("path_suffix", ["", "/file"])
def test_export_is_refused_to_another_member_of_the_same_role(shop, path_suffix):
    path = f"/exports/{post_export(shop.owner)['id']}{path_suffix}"

    assert shop.add_member("owner").send("get", path).status_code == 403


def test_file_is_refused_after_its_author_changes_role(shop):
    purchaser = shop.add_member("purchaser")
    export = post_export(purchaser)

    shop.owner.patch(f"/members/{purchaser.member['id']}", role="warehouse")

    assert purchaser.send("get", f"/exports/{export['id']}/file").status_code == 403


def test_file_expires_after_one_hour(shop, time_machine):
    export = post_export(shop.owner)

    time_machine.shift(datetime.timedelta(minutes=61))

    assert shop.owner.send("get", f"/exports/{export['id']}/file").status_code == 404


def test_job_deletes_only_expired_files(shop, time_machine):
    expired_export = post_export(shop.owner)
    time_machine.shift(datetime.timedelta(minutes=61))

    new_export = post_export(shop.owner)

    assert not default_storage.exists(f"exports/{expired_export['id']}")
    assert default_storage.exists(f"exports/{new_export['id']}")
