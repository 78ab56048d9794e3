from django.urls import include, path, re_path

from setka.core.error_views import handle_unknown_api_path
from setka.core.health import report_health

api_patterns = [
    path("", include("setka.schedule.urls")),
    path("", include("setka.core.urls")),
    path("", include("setka.accounts.urls")),
    path("", include("setka.bookings.urls")),
    path("", include("setka.passes.urls")),
    path("", include("setka.billing.urls")),
    path("", include("setka.checkout.urls")),
    path("", include("setka.content.urls")),
    path("", include("setka.notifications.urls")),
    path("", include("setka.privacy.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    re_path(r"^api/", handle_unknown_api_path),
    path("health", report_health),
    path("admin/", include("setka.backoffice.urls")),
    path("", include("setka.privacy.page_urls")),
]

handler400 = "setka.core.error_views.handle_bad_request"
handler500 = "setka.core.error_views.handle_server_error"
