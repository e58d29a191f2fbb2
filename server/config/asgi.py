import os
from typing import Any

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.core.wsgi import get_wsgi_application

from config.memory import configure_memory

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
configure_memory()

# Every view is synchronous, so a request runs in one thread of a pool. Django's ASGI handler would
# start a thread per request and switch to it ten times.
# This also loads Django's app registry, which the imports below need.
django_application: Any = WSGIMiddleware(get_wsgi_application())  # type: ignore[arg-type]

from panebook.api.core.request_body import buffer_request_body  # noqa: E402
from panebook.api.socket.routing import route_socket  # noqa: E402
from panebook.companies.events import publish_in_background  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": buffer_request_body(publish_in_background(django_application)),
        "websocket": route_socket,
    }
)
