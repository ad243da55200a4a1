"""Sign-in, sign-out and the account."""

from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView, PublicApiView
from core.api.serializers.accounts import (
    AccountSerializer,
    AccountUpdateSerializer,
    AppleSignInSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    SignInEmailSerializer,
)
from core.models import DeviceSession
from core.services import account_deletion, accounts, sessions, sign_in_codes


class SignInCodeRequestView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="requestSignInCode", request=SignInEmailSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Email a code. Errors: 429 `rate_limited`, 503 `email_unavailable`."""
        sign_in_codes.send_code(**self.validate_body(SignInEmailSerializer))
        return Response(status=204)


class SignInCodeVerificationView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="verifySignInCode", request=SignInCodeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Errors: 400 `invalid_code` or `code_expired`, 429 `rate_limited`."""
        session = accounts.sign_in_with_code(**self.validate_body(SignInCodeSerializer))
        return self.build_response(SessionSerializer, session)


class AppleSignInView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signInWithApple", request=AppleSignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Errors: 400 `invalid_identity_token`, 503 `apple_unavailable`."""
        session = accounts.sign_in_with_apple(**self.validate_body(AppleSignInSerializer))
        return self.build_response(SessionSerializer, session)


class SignOutView(ApiView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's bearer token and push token."""
        sessions.revoke_session(cast(DeviceSession, request.auth))
        return Response(status=204)


class AccountView(ApiView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(AccountSerializer, self.user)

    @extend_schema(
        operation_id="updateAccount", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        values = self.validate_body(AccountUpdateSerializer)
        if "push_token" in values:
            sessions.set_push_token(cast(DeviceSession, request.auth), values["push_token"])
        return self.build_response(AccountSerializer, self.user)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """End every session and delete the account's rows and files."""
        account_deletion.delete_account(self.user.id)
        return Response(status=204)
