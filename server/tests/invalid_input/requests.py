import json
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.test import Client

from tests.invalid_input.values import OMITTED


class RequestSender:
    """Sends variants of the requests in the role table. An exception becomes a 500 response."""

    def __init__(self, token, record_ids):
        headers = {"Authorization": f"Bearer {token}"}
        self.client = Client(headers=headers, raise_request_exception=False)
        self.record_ids = record_ids

    def send_value(self, endpoint, input, value):
        """Return the status code of endpoint's request, with value in place of input."""
        method, path, values = endpoint.build_request(self.record_ids)
        values["clientId"] = str(uuid4())
        headers = {}
        if input.location == "path":
            path = endpoint.build_request(dict.fromkeys(self.record_ids, value))[1]
        elif input.location == "header":
            headers = _replace_value({}, input.keys, value)
        else:
            values = _replace_value(values, input.keys, value)
        send = getattr(self.client, method)
        return send(path, headers=headers, **_encode_values(endpoint, method, values)).status_code

    @transaction.atomic
    def send_value_and_roll_back(self, endpoint, input, value):
        status_code = self.send_value(endpoint, input, value)
        transaction.set_rollback(True)
        return status_code

    def send_body(self, endpoint, content_type, body):
        method, path, _ = endpoint.build_request(self.record_ids)
        return self.client.generic(method.upper(), path, body, content_type).status_code


def _replace_value(container, keys, value):
    if not keys:
        return value
    key, *remaining_keys = keys
    if key == 0:
        return [_replace_value(container and container[0], remaining_keys, value)]
    container = dict(container or {})
    container[key] = _replace_value(container.get(key), remaining_keys, value)
    return {name: item for name, item in container.items() if item is not OMITTED}


def _encode_values(endpoint, method, values):
    if method in ("get", "delete"):
        return {"query_params": values}
    if "file" not in endpoint.values:
        return {"data": json.dumps(values), "content_type": "application/json"}
    if "file" in values:
        values["file"] = SimpleUploadedFile("list.csv", values["file"].encode())
    return {"data": values}
