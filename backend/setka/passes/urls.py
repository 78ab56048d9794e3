from django.urls import path

from setka.passes import views

urlpatterns = [
    path("pass-products", views.PassProductListView.as_view()),
    path("passes", views.PassListView.as_view()),
]
