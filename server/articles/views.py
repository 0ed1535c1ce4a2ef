from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.generics import RetrieveAPIView
from rest_framework.permissions import IsAuthenticated

from articles.models import Article
from articles.serializers import ArticleQuerySerializer, ArticleSerializer, ArticleSummarySerializer
from core.compression import compress_response
from core.list_views import ColumnListView
from core.pagination import ResultsPagination
from core.validation import validate_input


class ArticlePagination(ResultsPagination):
    page_size = 500
    ordering = ("-published_at", "slug")


def get_published_articles() -> QuerySet[Article]:
    return Article.objects.filter(published_at__lte=timezone.now())


@extend_schema(parameters=[ArticleQuerySerializer])
class ArticleListView(ColumnListView[Article]):
    permission_classes = [IsAuthenticated]
    serializer_class = ArticleSummarySerializer
    pagination_class = ArticlePagination

    def get_queryset(self) -> QuerySet[Article]:
        query = validate_input(ArticleQuerySerializer, self.request.query_params)
        articles = get_published_articles()
        if "topic" in query:
            articles = articles.filter(topic=query["topic"])
        for word in query.get("search", "").split():
            articles = articles.filter(
                Q(title__icontains=word) | Q(summary__icontains=word) | Q(body__icontains=word)
            )
        return articles


@method_decorator(compress_response, name="dispatch")
class ArticleDetailView(RetrieveAPIView[Article]):
    permission_classes = [IsAuthenticated]
    serializer_class = ArticleSerializer
    lookup_field = "id"

    def get_queryset(self) -> QuerySet[Article]:
        return get_published_articles()
