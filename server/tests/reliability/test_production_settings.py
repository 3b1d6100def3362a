import pytest

from tests.reliability.processes import build_production_environment, run_manage

PRINT_DEV_MODULES = (
    "import sys, config.asgi, config.urls;"
    "print([name for name in sys.modules if name.split('.')[0] == 'dev'])"
)


def test_deploy_check_has_no_warning():
    environment = build_production_environment()

    result = run_manage(environment, "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL"])
def test_start_fails_without_a_required_variable(variable):
    environment = build_production_environment()
    del environment[variable]

    result = run_manage(environment, "check")

    assert f"Set the {variable} environment variable" in result.stderr


def test_production_loads_no_dev_module():
    result = run_manage(build_production_environment(), "shell", "-v0", "-c", PRINT_DEV_MODULES)

    assert result.stdout == "[]\n"
