from django.urls import path

from billing.views import ReceiptView

urlpatterns = [path("billing/receipts", ReceiptView.as_view())]
