from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import UserSerializer
from billing.serializers import ReceiptSerializer
from billing.services import redeem_receipt
from core.validation import validate_input


class ReceiptView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=ReceiptSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(ReceiptSerializer, request.data)
        user = redeem_receipt(get_request_user(request), data["store"], data["receipt"])
        return Response(UserSerializer(user).data)
