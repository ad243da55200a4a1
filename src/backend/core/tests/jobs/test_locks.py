from datetime import timedelta

from django.db import Error as DatabaseError

import pytest

from core.models import User
from core.services.locks import lock_user
from core.tests.helpers import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_frozen_process_loses_its_lock(user, settings):
    settings.ROW_LOCK_IDLE_TIMEOUT = timedelta(seconds=1)

    with pytest.raises(DatabaseError), lock_user(user.id):
        run_concurrently(lambda: User.objects.update(email="new@example.com"), 1)
