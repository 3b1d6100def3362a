import pytest

from posy.accounts.models import User
from posy.accounts.services import ban_identity, unban_identity
from posy.accounts.tests.factories import UserFactory
from posy.accounts.tests.helpers import create_photos, sign_in_with_email
from posy.accounts.user_data import delete_user_data, export_user_data


@pytest.fixture
def user(db):
    return UserFactory(email="ana@example.com")


def test_export_holds_the_profile(user):
    assert export_user_data(user=user)["profile"]["birth_date"] == "1995-06-15"


def test_deletion_empties_the_row(user):
    create_photos(user, 2, is_approved=True)

    delete_user_data(user=user)

    columns = ("state", "email", "first_name", "birth_date", "bio", "lat", "public_photo_ids")
    assert User.objects.values_list(*columns).get() == ("deleted", None, "", None, "", None, [])


def test_deletion_ends_every_session(api_client, user):
    client = api_client(user)

    delete_user_data(user=user)

    assert client.get("/me").status_code == 401


def test_deleted_address_starts_a_new_account(api_client, user):
    delete_user_data(user=user)

    assert sign_in_with_email(api_client()).json()["user"]["state"] == "onboarding"


@pytest.mark.parametrize("email", ["ana@example.com", "ana+new@example.com"])
def test_deletion_does_not_lift_a_ban(api_client, user, email):
    ban_identity(user=user)

    delete_user_data(user=user)

    assert sign_in_with_email(api_client(), email).json()["code"] == "identity_banned"


def test_banned_member_signs_in_to_her_own_account(api_client, user):
    ban_identity(user=user)

    assert sign_in_with_email(api_client()).json()["user"]["id"] == str(user.id)


def test_unbanned_identity_can_sign_up_again(api_client, user):
    ban_identity(user=user)
    delete_user_data(user=user)

    unban_identity(user=user)

    assert sign_in_with_email(api_client()).status_code == 200
