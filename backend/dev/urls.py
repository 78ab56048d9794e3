from django.conf import settings
from django.conf.urls.static import static
from django.urls import include, path

from config import urls as production_urls
from dev.faults.views import FaultView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/faults", FaultView.as_view()),
    path("dev/gateway/", include("dev.gateway.urls")),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
]

handler400 = production_urls.handler400
handler500 = production_urls.handler500
