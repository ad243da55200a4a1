"""The development app."""

from django.apps import AppConfig
from django.db.models.signals import pre_save

from dev.ad_failures import fail_ad_if_requested


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        pre_save.connect(fail_ad_if_requested, sender="core.Ad")
