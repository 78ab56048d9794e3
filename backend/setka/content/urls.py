from django.urls import path

from setka.content import views

urlpatterns = [
    path("news", views.NewsListView.as_view()),
    path("news/<uuid:pk>", views.NewsDetailView.as_view()),
    path("materials", views.MaterialListView.as_view()),
    path("materials/<uuid:pk>", views.MaterialDetailView.as_view()),
]
