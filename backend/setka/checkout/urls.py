from django.urls import path

from setka.checkout import views

urlpatterns = [
    path("orders", views.OrderListView.as_view()),
    path("orders/<uuid:pk>", views.OrderDetailView.as_view()),
    path("passes/<uuid:pk>/refund-preview", views.RefundPreviewView.as_view()),
    path("passes/<uuid:pk>/cancel", views.PassCancellationView.as_view()),
    path("payments/webhook", views.WebhookView.as_view()),
]
