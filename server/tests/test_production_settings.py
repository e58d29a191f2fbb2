"""These run manage.py in a subprocess, because pytest itself uses the development settings."""

import json
import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "REDIS_URL": os.environ["REDIS_URL"],
    "SECRET_KEY": secrets.token_urlsafe(50),
}

DESCRIBE_SERVER_SCRIPT = """
import json, sys
import config.asgi, config.urls
from django.conf import settings
from django.core.management import get_commands

print(json.dumps({
    "commands": list(get_commands()),
    "email_backend": settings.EMAIL_BACKEND,
    "modules": list(sys.modules),
}))
"""


def run_manage_command(*args, variables=REQUIRED_VARIABLES):
    command = [sys.executable, settings.BASE_DIR / "manage.py", *args]
    return subprocess.run(command, env=variables, capture_output=True, text=True)


@pytest.fixture(scope="module")
def server_description():
    result = run_manage_command("shell", "--verbosity=0", "--command", DESCRIBE_SERVER_SCRIPT)
    return json.loads(result.stdout)


def test_deployment_check_is_clean():
    result = run_manage_command("check", "--deploy", "--fail-level=WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_secret_key_has_no_default():
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != "SECRET_KEY"}

    result = run_manage_command("check", variables=variables)

    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_development_package_is_not_loaded(server_description):
    assert {"dev", "panebook"} & set(server_description["modules"]) == {"panebook"}


def test_command_that_creates_test_logins_is_absent(server_description):
    assert {"migrate", "seed_demo"} & set(server_description["commands"]) == {"migrate"}


def test_sign_in_codes_are_mailed_instead_of_printed(server_description):
    assert server_description["email_backend"] == "django.core.mail.backends.smtp.EmailBackend"
