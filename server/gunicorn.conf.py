"""gunicorn reads this file from its working directory."""

wsgi_app = "config.asgi:application"
worker_class = "uvicorn_worker.UvicornWorker"
# In seconds. A request fails if the server closes its connection while the client reuses it, so
# this exceeds the idle timeout of proxies and HTTP clients.
keepalive = 620
