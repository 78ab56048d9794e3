from django.urls import path

from setka.privacy import views

urlpatterns = [path("me/deletion", views.DeletionView.as_view())]
