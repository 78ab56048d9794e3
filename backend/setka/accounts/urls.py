from django.urls import path

from setka.accounts import views

urlpatterns = [
    path("auth/register", views.RegisterView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/reset", views.ResetRequestView.as_view()),
    path("auth/reset/confirm", views.ResetConfirmView.as_view()),
    path("me", views.ProfileView.as_view()),
]
