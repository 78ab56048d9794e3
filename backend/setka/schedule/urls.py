from django.urls import path

from setka.schedule import views

urlpatterns = [
    path("sessions", views.SessionListView.as_view()),
    path("sessions/<uuid:pk>", views.SessionDetailView.as_view()),
    path("halls", views.HallListView.as_view()),
    path("levels", views.LevelListView.as_view()),
    path("coaches", views.CoachListView.as_view()),
    path("coaches/<uuid:pk>", views.CoachDetailView.as_view()),
]
