from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.services import normalize_email
from accounts.tokens import SignIn


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "displayName",
            "role",
            "verified",
            "verificationRequested",
            "pro",
            "proExpiresAt",
            "activeRvId",
            "voiceRate",
            "createdAt",
        ]
        read_only_fields = ["id", "email", "role", "verified", "pro"]
        extra_kwargs = {
            "displayName": {"source": "display_name"},
            "verificationRequested": {"source": "verification_requested", "read_only": True},
            "proExpiresAt": {"source": "pro_expires_at", "read_only": True},
            "activeRvId": {"source": "active_rv_id", "read_only": True},
            "voiceRate": {"source": "voice_rate"},
            "createdAt": {"source": "created_at"},
        }

    def update(self, instance: User, validated_data: dict[str, Any]) -> User:
        # Saving every field would undo a concurrent purchase or verification.
        for field, value in validated_data.items():
            setattr(instance, field, value)
        instance.save(update_fields=list(validated_data))
        return instance


class SendCodeSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return normalize_email(email)


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.CharField(max_length=16)


class RefreshTokenSerializer(serializers.Serializer[None]):
    refreshToken = serializers.CharField(source="refresh_token", max_length=1024)


class SignInSerializer(serializers.Serializer[SignIn]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")
    user = UserSerializer()
