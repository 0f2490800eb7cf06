from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Polls repeat one URL, and a phone's HTTP cache would also keep personal data on disk after sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
