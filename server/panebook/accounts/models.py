import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Always lowercase.
    email = models.EmailField(unique=True)
    # A token is valid only while its claim equals this value.
    token_version = models.PositiveIntegerField(default=0)

    USERNAME_FIELD = "email"


class SignInChallenge(models.Model):
    """The current sign-in code and lockout state of one email address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64, default="")
    expires_at = models.DateTimeField(default=timezone.now, db_index=True)
    failure_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)
