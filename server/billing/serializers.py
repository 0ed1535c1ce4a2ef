from django.conf import settings
from rest_framework import serializers


class ReceiptSerializer(serializers.Serializer[None]):
    store = serializers.CharField(max_length=16, help_text="`apple` or `google`.")
    receipt = serializers.CharField(
        max_length=20_000, help_text="Apple's signed transaction, or Google's purchase token."
    )

    def validate_store(self, store: str) -> str:
        if store not in settings.RECEIPT_VERIFIERS:
            raise serializers.ValidationError("This store is not supported.")
        return store
