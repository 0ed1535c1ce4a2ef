from drf_spectacular.utils import extend_schema
from rest_framework.generics import RetrieveUpdateDestroyAPIView
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services, tokens
from accounts.authentication import get_request_user
from accounts.models import User
from accounts.serializers import (
    RefreshTokenSerializer,
    SendCodeSerializer,
    SignInSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from core.rate_limits import get_client_address
from core.validation import validate_input


class SendCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_input(SendCodeSerializer, request.data)
        services.send_sign_in_code(data["email"], get_client_address(request))
        return Response(status=204)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(VerifyCodeSerializer, request.data)
        sign_in = services.verify_sign_in_code(
            data["email"], data["code"], get_client_address(request)
        )
        return Response(SignInSerializer(sign_in).data)


class RefreshView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=RefreshTokenSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(RefreshTokenSerializer, request.data)
        return Response(SignInSerializer(tokens.rotate_tokens(data["refresh_token"])).data)


class SignOutView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_input(RefreshTokenSerializer, request.data)
        tokens.revoke_device_session(data["refresh_token"])
        return Response(status=204)


class CurrentUserView(RetrieveUpdateDestroyAPIView[User]):
    permission_classes = [IsAuthenticated]
    serializer_class = UserSerializer
    http_method_names = ["get", "patch", "delete"]

    def get_object(self) -> User:
        return get_request_user(self.request)

    def perform_destroy(self, instance: User) -> None:
        services.delete_account(instance)
