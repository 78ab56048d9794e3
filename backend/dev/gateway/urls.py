from django.urls import path
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt

from dev.gateway import api_views
from dev.gateway.page_views import PaymentPageView

urlpatterns = [
    path("payments", api_views.PaymentListView.as_view()),
    path("payments/<uuid:order_id>", api_views.PaymentDetailView.as_view()),
    path("refunds", api_views.RefundListView.as_view()),
    path("pay/<uuid:payment_id>", csrf_exempt(never_cache(PaymentPageView.as_view())), name="fake_payment_page"),
]
