from django.urls import path

from setka.core import views

urlpatterns = [path("school", views.SchoolView.as_view())]
