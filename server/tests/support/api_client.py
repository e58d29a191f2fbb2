from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.http import HttpResponse
from django.test import Client
from django.utils.encoding import force_bytes


def read_stream(response):
    """Return response, or a copy that has .content if it is streamed."""
    if not response.streaming:
        return response
    return HttpResponse(response.getvalue(), headers=response.headers)


class ApiClient:
    """Calls the API as one user, adding a new clientId to each write."""

    def __init__(self, token=None, **headers):
        self.token = token
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        self.client = Client(headers=authorization | headers)

    def send(self, method, path, /, **values):
        """Return the HTTP response, whatever its status. values["file"] is sent as an upload."""
        if method == "get":
            return read_stream(self.client.get(path, values))
        values = {"clientId": str(uuid4())} | values
        if method == "delete":
            return self.client.delete(path, query_params=values)
        if "file" in values:
            file = SimpleUploadedFile("list.csv", force_bytes(values["file"]))
            return self.client.post(path, values | {"file": file})
        return getattr(self.client, method)(path, values, content_type="application/json")

    def get(self, path, **query):
        return self._send_successfully("get", path, query)

    def post(self, path, **body):
        return self._send_successfully("post", path, body)

    def patch(self, path, **body):
        return self._send_successfully("patch", path, body)

    def delete(self, path, **query):
        return self._send_successfully("delete", path, query)

    def _send_successfully(self, http_method, path, values):
        """Return the JSON body. Raises ApiError unless the status is 2xx."""
        response = self.send(http_method, path, **values)
        if response.status_code >= 300:
            raise ApiError(response)
        return response.json()


class ApiError(Exception):
    """Its text is "<status> <code>: <message>", for pytest.raises(match=...)."""

    def __init__(self, response):
        self.status_code = response.status_code
        self.body = response.json()
        super().__init__(f"{self.status_code} {self.body['code']}: {self.body['message']}")
