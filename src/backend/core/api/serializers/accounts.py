"""Sign-in and the account."""

import unicodedata

import regex
from ftfy.fixes import uncurl_quotes
from rest_framework import serializers

from core.enums import SubscriptionTier
from core.models import User
from core.services import clips, voices


class NormalizedEmailField(serializers.EmailField):
    """Undoes what a phone adds: capitals, curly quotes, full-width and invisible characters."""

    def to_internal_value(self, data: str) -> str:
        text = uncurl_quotes(unicodedata.normalize("NFKC", super().to_internal_value(data)))
        email = regex.sub(r"\p{Format}", "", text).strip().lower()
        try:
            email.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return email


class SignInEmailSerializer(serializers.Serializer):
    email = NormalizedEmailField(max_length=254)


class SignInCodeSerializer(SignInEmailSerializer):
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        """Keep only the digits, which a keyboard may give in any script."""
        return "".join(str(int(character)) for character in code if character.isdecimal())


class AppleSignInSerializer(serializers.Serializer):
    identity_token = serializers.CharField(max_length=8192)
    nonce = serializers.CharField(max_length=255, help_text="The nonce before hashing.")
    authorization_code = serializers.CharField(max_length=1024, allow_null=True, default=None)


class AccountSerializer(serializers.ModelSerializer):
    subscription_tier = serializers.ChoiceField(
        SubscriptionTier.choices, source="subscription.tier"
    )
    subscription_expires_at = serializers.DateTimeField(
        source="subscription.expires_at", allow_null=True
    )
    subscription_will_renew = serializers.BooleanField(source="subscription.will_renew")
    push_token = serializers.SerializerMethodField(help_text="The calling device's push token.")
    clip_count = serializers.SerializerMethodField()
    voice_count = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "credit_balance",
            "welcome_granted",
            "subscription_tier",
            "subscription_expires_at",
            "subscription_will_renew",
            "push_token",
            "clip_count",
            "voice_count",
            "created_at",
        ]

    def get_push_token(self, user: User) -> str | None:
        session = self.context["request"].auth
        return session.push_token if session else None

    def get_clip_count(self, user: User) -> int:
        return clips.list_clips(user).count()

    def get_voice_count(self, user: User) -> int:
        return voices.list_voices(user).count()


class AccountUpdateSerializer(serializers.Serializer):
    push_token = serializers.CharField(max_length=512, allow_null=True)


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = AccountSerializer()
