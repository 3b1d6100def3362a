from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest
from django.db import connection

from posy.accounts.tests.factories import ModeratorFactory, UserFactory
from posy.accounts.tests.helpers import create_applicant, create_verification
from posy.moderation.models import AuditEntry, Sanction
from posy.moderation.tests.helpers import create_console_client, file_report

pytestmark = pytest.mark.django_db(transaction=True)


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        list(executor.map(run_function, functions))


def post_concurrently(path, decisions):
    """Post each of `decisions` as a different moderator."""
    run_concurrently(
        [partial(create_console_client(ModeratorFactory()).post, path, data) for data in decisions]
    )


def test_two_moderators_decide_a_verification_once():
    verification = create_verification(create_applicant())

    post_concurrently(
        f"/console/verifications/{verification.id}",
        [{"action": "approve"}, {"action": "reject", "reason": "id_unreadable"}],
    )

    assert AuditEntry.objects.count() == 1


def test_two_moderators_decide_a_report_once():
    report = file_report(UserFactory())
    warning = {"action": "warning", "reason": "hate", "report_ids": report.id}

    post_concurrently(f"/console/reports/{report.target_id}", [warning, warning])

    assert Sanction.objects.count() == 1


def test_three_simultaneous_reports_hide_the_target():
    target = UserFactory()

    run_concurrently([partial(file_report, target, user) for user in UserFactory.create_batch(3)])

    target.refresh_from_db()
    assert target.is_auto_hidden
