"""The catalogue, receipts and the App Store's notifications."""

from rest_framework import serializers

from core.models import Purchase


class StoreProductQuerySerializer(serializers.Serializer):
    platform = serializers.CharField(required=False, help_text="`android` lists packs only.")


class StoreProductSerializer(serializers.Serializer):
    code = serializers.CharField(help_text="The product id in the stores.")
    credit_amount = serializers.IntegerField()
    is_subscription = serializers.BooleanField()


class StoreProductListSerializer(serializers.Serializer):
    results = StoreProductSerializer(many=True)
    next = serializers.URLField(allow_null=True)


class ReceiptSerializer(serializers.Serializer):
    store = serializers.CharField(max_length=32, help_text="`app_store` or `google_play`.")
    receipt = serializers.CharField(max_length=32_768)


class PurchaseSerializer(serializers.ModelSerializer):
    class Meta:
        model = Purchase
        fields = [
            "id",
            "product_code",
            "store_transaction_id",
            "credits_granted",
            "is_refunded",
            "created_at",
        ]


class RedemptionSerializer(serializers.Serializer):
    purchase = PurchaseSerializer()
    is_new = serializers.BooleanField(help_text="False if the account already had the purchase.")


class AppStoreNotificationSerializer(serializers.Serializer):
    signedPayload = serializers.CharField(max_length=131_072)
