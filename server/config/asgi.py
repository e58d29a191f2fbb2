import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.memory import configure_memory

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
configure_memory()

# This loads Django's app registry, which the imports below need.
django_application = get_asgi_application()

from panebook.api.core.body_limit import limit_body_size  # noqa: E402
from panebook.api.socket.routing import route_socket  # noqa: E402
from panebook.companies.events import publish_in_background  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": limit_body_size(publish_in_background(django_application)),
        "websocket": route_socket,
    }
)
