from django.urls import path

from support import views

urlpatterns = [path("tickets", views.TicketListView.as_view())]
