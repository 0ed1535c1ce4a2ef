from django.urls import path

from articles import views

urlpatterns = [
    path("articles", views.ArticleListView.as_view()),
    path("articles/<uuid:id>", views.ArticleDetailView.as_view()),
]
