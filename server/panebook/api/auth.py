from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from panebook.accounts.services import revoke_tokens, send_sign_in_code, verify_sign_in_code
from panebook.accounts.tokens import issue_token
from panebook.api.core.fields import EmailField
from panebook.api.core.serializers import CamelCaseSerializer, ErrorSerializer, validate_input
from panebook.api.core.views import get_request_user
from panebook.api.members import MembershipSerializer
from panebook.companies.selectors import get_active_memberships
from panebook.companies.services.members import accept_invitations


class CodeRequestSerializer(CamelCaseSerializer):
    email = EmailField()


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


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
        send_sign_in_code(**validate_input(CodeRequestSerializer, request.data))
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
        user = verify_sign_in_code(**validate_input(CodeVerificationSerializer, request.data))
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
        revoke_tokens(get_request_user(request))
        return Response({})
