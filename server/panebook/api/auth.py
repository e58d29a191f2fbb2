from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from panebook.accounts.services import consume_sign_in_code, revoke_tokens, send_sign_in_code
from panebook.accounts.tokens import issue_token
from panebook.api.core.fields import EmailField
from panebook.api.core.rate_limits import check_email_rate, check_ip_rate
from panebook.api.core.serializers import CamelCaseSerializer, ErrorSerializer, validate_input
from panebook.api.core.views import get_request_user
from panebook.api.members import MembershipSerializer
from panebook.companies.events import publish_access_revoked
from panebook.companies.selectors import get_active_memberships
from panebook.companies.services.members import accept_invitations


class CodeRequestSerializer(CamelCaseSerializer):
    email = EmailField()


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.RegexField(
        r"^[0-9]{6}$", error_messages={"invalid": _("Enter the six digits of the code.")}
    )


class MembershipListSerializer(CamelCaseSerializer):
    members = MembershipSerializer(many=True)


class SessionSerializer(MembershipListSerializer):
    token = serializers.CharField()


class CodeRequestView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=CodeRequestSerializer, responses={200: dict, "default": ErrorSerializer})
    def post(self, request: Request) -> Response:
        """Mails a sign-in code. The answer is the same for known and unknown emails."""
        check_ip_rate(request)
        email = validate_input(CodeRequestSerializer, request.data)["email"]
        check_email_rate(request, email)
        send_sign_in_code(email)
        return Response({})


class CodeVerificationView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        request=CodeVerificationSerializer,
        responses={200: SessionSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a sign-in code for a token, and accepts the email's invitations."""
        check_ip_rate(request)
        values = validate_input(CodeVerificationSerializer, request.data)
        with consume_sign_in_code(**values) as user:
            accept_invitations(user)
        session = {"token": issue_token(user), "members": get_active_memberships(user)}
        return Response(SessionSerializer(session).data)


class MembershipListView(APIView):
    @extend_schema(
        request=None, responses={200: MembershipListSerializer, "default": ErrorSerializer}
    )
    def post(self, request: Request) -> Response:
        """Accepts invitations that arrived after sign-in, and lists the active memberships."""
        user = get_request_user(request)
        accept_invitations(user)
        return Response(MembershipListSerializer({"members": get_active_memberships(user)}).data)


class TokenRevocationView(APIView):
    @extend_schema(request=None, responses={200: dict, "default": ErrorSerializer})
    def post(self, request: Request) -> Response:
        """Signs the user out on every device."""
        user = get_request_user(request)
        revoke_tokens(user)
        publish_access_revoked(user.id)
        return Response({})
