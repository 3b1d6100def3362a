import pytest
from django.db import transaction

from tests.authorization.matrices import CLIENT_EVENT_MATRIX, HTTP_MATRIX, run_cell
from tests.authorization.scenario import create_scenario


@pytest.fixture(scope="module")
def scenario(django_db_setup, django_db_blocker):
    """Built once per module, inside a transaction that is rolled back afterwards."""
    with django_db_blocker.unblock(), transaction.atomic():
        yield create_scenario()
        transaction.set_rollback(True)


@pytest.fixture(scope="module")
def results_by_case():
    return {}


@pytest.fixture
def get_results(db, scenario, published_events, results_by_case):
    """Return a function that gives `{caller: Result}` for a case, which it runs only once."""

    def get_case_results(case):
        if case not in results_by_case:
            results_by_case[case] = {
                caller: run_cell(scenario, published_events, case, caller)
                for caller in (HTTP_MATRIX | CLIENT_EVENT_MATRIX)[case]
            }
        return results_by_case[case]

    return get_case_results
