from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from core.validation import validate_input
from support.models import SupportTicket
from support.serializers import TicketSerializer
from support.services import create_ticket


class TicketListView(ListAPIView[SupportTicket]):
    permission_classes = [IsAuthenticated]
    serializer_class = TicketSerializer
    queryset = SupportTicket.objects.none()

    def get_queryset(self) -> QuerySet[SupportTicket]:
        return SupportTicket.objects.filter(user=get_request_user(self.request))

    @extend_schema(responses={201: TicketSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(TicketSerializer, request.data)
        ticket = create_ticket(get_request_user(request), values)
        return Response(TicketSerializer(ticket).data, status=201)
