from django.urls import path

from posy.billing import views

urlpatterns = [
    path("subscription", views.SubscriptionView.as_view()),
    path("subscription/receipts", views.ReceiptListView.as_view()),
    path("promotions", views.PromotionListView.as_view()),
]
