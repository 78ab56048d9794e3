from django.urls import path

from dev import urls as dev_urls
from dev.e2e import views

urlpatterns = [
    *dev_urls.urlpatterns,
    path("dev/e2e/rows", views.RowsView.as_view()),
    path("dev/e2e/rows/<str:factory_name>", views.FactoryView.as_view()),
    path("dev/e2e/seed", views.SeedView.as_view()),
]
