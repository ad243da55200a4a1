"""Lets support apply a refund that was made in the Google Play Console."""

from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from core.models import Purchase
from core.services import purchases
from core.stores import google_play


class Command(BaseCommand):
    help = "Deducts the credits of a refunded Google Play order, down to a balance of 0."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("order_id", help="For example GPA.1234-5678-9012-34567")

    def handle(self, *args: Any, **options: Any) -> None:
        order_id = options["order_id"].strip()
        purchase = Purchase.objects.filter(
            store=google_play.STORE_NAME, store_transaction_id=order_id
        ).first()
        if purchase is None:
            raise CommandError(f"No Google Play purchase has order_id {order_id}.")
        if purchase.is_refunded:
            self.stdout.write(f"Order {order_id} is already refunded.")
            return
        purchases.report_refund(purchase, is_refunded=True, reported_at=timezone.now())
        self.stdout.write(
            f"Deducted {purchase.credits_deducted} of {purchase.credits_granted} credits "
            f"from user {purchase.user_id}."
        )
