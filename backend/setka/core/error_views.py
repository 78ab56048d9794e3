"""Error responses for requests that fail outside an API view."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from django.views.decorators.csrf import csrf_exempt

from setka.core.errors import ApplicationError, InternalError, InvalidInputError, UnknownPathError

API_PATH_PREFIX = "/api/"


def render_error(error: ApplicationError) -> HttpResponse:
    return JsonResponse(error.build_body(), status=error.status_code)


@csrf_exempt
def handle_unknown_api_path(request: HttpRequest) -> HttpResponse:
    return render_error(UnknownPathError())


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(API_PATH_PREFIX):
        return render_error(InvalidInputError())
    return defaults.bad_request(request, exception)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith(API_PATH_PREFIX):
        return render_error(InternalError())
    return defaults.server_error(request)
