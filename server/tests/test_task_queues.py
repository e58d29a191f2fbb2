"""docs/deployment.md starts a worker for each of these queues."""

import pytest

from config.celery import app
from panebook.accounts.tasks import deliver_mail
from panebook.api.exports.tasks import run_export
from panebook.api.imports.tasks import run_import


@pytest.mark.parametrize(
    ("task", "expected_queue_name"),
    [(deliver_mail, "mail"), (run_export, "files"), (run_import, "files")],
)
def test_task_is_routed_to_its_queue(task, expected_queue_name):
    assert app.amqp.router.route({}, task.name)["queue"].name == expected_queue_name
