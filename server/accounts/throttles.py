from hashlib import sha256

from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle
from rest_framework.views import APIView

from accounts.serializers import CodeRequestSerializer


class IpAddressThrottle(SimpleRateThrottle):
    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle:{self.scope}:{self.get_ident(request)}"


class EmailThrottle(SimpleRateThrottle):
    def get_cache_key(self, request: Request, view: APIView) -> str:
        email = CodeRequestSerializer.parse_input(request.data)["email"]
        return f"throttle:{self.scope}:{sha256(email.encode()).hexdigest()}"


class CodeRequestIpThrottle(IpAddressThrottle):
    scope = "code_request_ip"


class CodeRequestEmailThrottle(EmailThrottle):
    scope = "code_request_email"


class CodeVerifyIpThrottle(IpAddressThrottle):
    scope = "code_verify_ip"


class CodeVerifyEmailThrottle(EmailThrottle):
    scope = "code_verify_email"


class PasswordIpThrottle(IpAddressThrottle):
    scope = "password_ip"


class PasswordChangeThrottle(UserRateThrottle):
    scope = "password_change"
