from django.urls import path

from setka.privacy.page_views import DeletionPageView

urlpatterns = [path("delete-account", DeletionPageView.as_view(), name="delete-account")]
