from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import User


class IsVerified(BasePermission):
    code = "verification_required"
    message = "Only verified users may do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.verified


class IsPro(BasePermission):
    code = "pro_required"
    message = "An active Pro membership is required."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.has_active_pro


class IsModerator(BasePermission):
    code = "moderator_required"
    message = "Only moderators may do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_moderator
