import pytest

from tests.reliability.cluster import Cluster


@pytest.fixture(scope="session")
def cluster():
    with Cluster() as running_cluster:
        running_cluster.start()
        yield running_cluster
