import pytest

from core.tests.purchases.helpers import configure_stores


@pytest.fixture(autouse=True)
def trust_generated_keys(settings):
    configure_stores(settings)
