from django.urls import path

from setka.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.NotificationReadView.as_view()),
    path("me/device", views.DeviceView.as_view()),
]
