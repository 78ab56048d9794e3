from django.urls import path

from setka.bookings import views

urlpatterns = [
    path("bookings", views.BookingListView.as_view()),
    path("bookings/<uuid:pk>", views.BookingDetailView.as_view()),
    path("bookings/<uuid:pk>/reschedule", views.RescheduleView.as_view()),
    path("waitlist-entries", views.WaitlistEntryListView.as_view()),
    path("waitlist-entries/<uuid:pk>", views.WaitlistEntryDetailView.as_view()),
]
