from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from posy.accounts.models import Moderator


@transaction.atomic
def create_moderator(*, email: str, name: str, password: str) -> TOTPDevice:
    """Create a moderator and return her authenticator, whose `user` she is."""
    moderator = Moderator(email=email.strip().lower(), name=name)
    moderator.set_password(password)
    moderator.full_clean()
    moderator.save()
    return TOTPDevice.objects.create(user=moderator, name="Authenticator")
