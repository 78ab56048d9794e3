from django.urls import path

from setka.billing import views

urlpatterns = [path("transactions", views.TransactionListView.as_view())]
