"""The credit history."""

from rest_framework import serializers

from core.models import LedgerEntry


class LedgerEntrySerializer(serializers.ModelSerializer):
    class Meta:
        model = LedgerEntry
        fields = [
            "id",
            "delta",
            "reason",
            "ref_id",
            "job_kind",
            "item_count",
            "product_name",
            "product_code",
            "created_at",
        ]
