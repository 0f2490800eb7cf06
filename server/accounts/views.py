from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import devices, selectors, serializers, services, sign_in, throttles
from accounts.requests import AuthenticatedRequest
from accounts.serializers import AccountSerializer, SessionSerializer, SettingsSerializer
from core.schema import describe_operation
from core.views import PublicView


class CodeRequestView(PublicView):
    throttle_classes = [throttles.CodeRequestIpThrottle, throttles.CodeRequestEmailThrottle]

    @describe_operation("requestCode", {204: None}, request=serializers.CodeRequestSerializer)
    def post(self, request: Request) -> Response:
        """Emails a sign-in code, which replaces any earlier code for the address."""
        sign_in.request_code(**serializers.CodeRequestSerializer.parse_input(request.data))
        return Response(status=204)


class CodeVerificationView(PublicView):
    throttle_classes = [throttles.CodeVerifyIpThrottle, throttles.CodeVerifyEmailThrottle]

    @describe_operation("verifyCode", {200: SessionSerializer}, request=serializers.CodeVerificationRequestSerializer)
    def post(self, request: Request) -> Response:
        """Signs in, and creates the account if the address has none."""
        session = sign_in.verify_code(**serializers.CodeVerificationRequestSerializer.parse_input(request.data))
        return Response(SessionSerializer(session).data)


class PasswordSignInView(PublicView):
    throttle_classes = [throttles.PasswordIpThrottle]

    @describe_operation(
        "signInWithPassword", {200: SessionSerializer}, request=serializers.PasswordSignInRequestSerializer
    )
    def post(self, request: Request) -> Response:
        user = sign_in.verify_password(**serializers.PasswordSignInRequestSerializer.parse_input(request.data))
        return Response(SessionSerializer(sign_in.create_session(user)).data)


# Unthrottled, because throttles need Redis and a session must outlive a Redis outage.
class SessionRefreshView(PublicView):
    @describe_operation("refreshSession", {200: SessionSerializer}, request=serializers.SessionRefreshRequestSerializer)
    def post(self, request: Request) -> Response:
        """Issues new tokens. The old refresh token stays valid, so a lost reply can be retried."""
        session = sign_in.refresh_session(**serializers.SessionRefreshRequestSerializer.parse_input(request.data))
        return Response(SessionSerializer(session).data)


class AccountView(APIView):
    @describe_operation("updateAccount", {200: AccountSerializer}, request=serializers.AccountUpdateRequestSerializer)
    def patch(self, request: AuthenticatedRequest) -> Response:
        services.set_display_name(request.user, **serializers.AccountUpdateRequestSerializer.parse_input(request.data))
        return Response(AccountSerializer(selectors.load_account(request.user)).data)

    @describe_operation("deleteAccount", {204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        services.delete_account(request.user)
        return Response(status=204)


class PasswordView(APIView):
    throttle_classes = [throttles.PasswordChangeThrottle]

    @describe_operation("setPassword", {200: SessionSerializer}, request=serializers.PasswordUpdateRequestSerializer)
    def put(self, request: AuthenticatedRequest) -> Response:
        """Ends every session, and returns a new one."""
        values = serializers.PasswordUpdateRequestSerializer.parse_input(request.data)
        user = services.set_password(request.user, **values)
        return Response(SessionSerializer(sign_in.create_session(user)).data)


class SettingsView(APIView):
    @describe_operation(
        "updateSettings", {200: SettingsSerializer}, request=serializers.SettingsUpdateRequestSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        """Each field keeps the write with the latest loggedAt."""
        values = serializers.SettingsUpdateRequestSerializer.parse_input(request.data)
        return Response(SettingsSerializer(services.update_settings(request.user, **values)).data)


class DeviceView(APIView):
    @describe_operation("registerDevice", {204: None}, request=serializers.DeviceRequestSerializer)
    def put(self, request: AuthenticatedRequest, device_id: str) -> Response:
        """A device or a push token that another user registered moves to the caller."""
        path = serializers.DevicePathSerializer.parse_input({"deviceId": device_id})
        devices.register_device(request.user, **path, **serializers.DeviceRequestSerializer.parse_input(request.data))
        return Response(status=204)

    @describe_operation("unregisterDevice", {204: None})
    def delete(self, request: AuthenticatedRequest, device_id: str) -> Response:
        devices.unregister_device(request.user, **serializers.DevicePathSerializer.parse_input({"deviceId": device_id}))
        return Response(status=204)
