from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import services
from accounts.models import Account
from accounts.serializers import CodeRequestSerializer, SessionSerializer, VerifyRequestSerializer
from core.rate_limits import get_client_identity
from core.schema import RETRY_AFTER_HEADER, document_error, document_errors
from core.serialization import serialize_instance, validate_data
from core.views import ApiView, PublicApiView


class AuthenticatedApiView(ApiView):
    @property
    def account(self) -> Account:
        return cast(Account, self.request.user)


class CodeView(PublicApiView):
    @extend_schema(
        operation_id="requestCode",
        summary="Mail a sign-in code",
        description="The response is the same for a new and a known address.",
        request=CodeRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            204: None,
            429: document_error(429, "`rate_limited` or `address_locked`"),
            **document_errors(400, 413, 415, 503),
        },
    )
    def post(self, request: Request) -> Response:
        email = validate_data(CodeRequestSerializer, request.data)["email"]
        services.request_code(email, get_client_identity(request))
        return Response(status=204)


class VerifyView(PublicApiView):
    @extend_schema(
        operation_id="verifyCode",
        summary="Exchange a sign-in code for the token of the account",
        request=VerifyRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: SessionSerializer,
            400: document_error(400, "`code_incorrect`, `code_expired` or `invalid_request`"),
            429: document_error(429, "`address_locked`, from the fifth incorrect code on"),
            **document_errors(413, 415, 503),
        },
    )
    def post(self, request: Request) -> Response:
        token = services.sign_in(**validate_data(VerifyRequestSerializer, request.data))
        return Response(serialize_instance(SessionSerializer, token))


class TokenView(AuthenticatedApiView):
    @extend_schema(
        operation_id="revokeToken",
        summary="Sign every device out and close its socket",
        responses={204: None, **document_errors(401, 503)},
    )
    def delete(self, request: Request) -> Response:
        services.revoke_token(self.account)
        return Response(status=204)


class AccountView(AuthenticatedApiView):
    @extend_schema(
        operation_id="deleteAccount",
        summary="Remove the account with all its records and photos",
        responses={204: None, **document_errors(401, 503)},
    )
    def delete(self, request: Request) -> Response:
        services.delete_account(self.account)
        return Response(status=204)
