from rest_framework import serializers

from support.models import SupportTicket, TicketState


class TicketSerializer(serializers.Serializer[SupportTicket]):
    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id", read_only=True)
    subject = serializers.CharField(max_length=120)
    message = serializers.CharField(max_length=4000)
    state = serializers.ChoiceField(TicketState.choices, read_only=True)
    reply = serializers.CharField(read_only=True, allow_null=True)
    repliedAt = serializers.DateTimeField(source="replied_at", read_only=True, allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)

    def validate_subject(self, subject: str) -> str:
        """Collapse line breaks: the subject becomes an e-mail header."""
        return " ".join(subject.split())
