from rest_framework import serializers

from articles.models import Article, ArticleTopic


class ArticleSummarySerializer(serializers.ModelSerializer[Article]):
    class Meta:
        model = Article
        fields = ["id", "title", "summary", "topic", "coverUrl", "readingMinutes", "publishedAt"]
        extra_kwargs = {
            "coverUrl": {"source": "cover_url"},
            "readingMinutes": {"source": "reading_minutes"},
            "publishedAt": {"source": "published_at"},
        }


class ArticleSerializer(ArticleSummarySerializer):
    bodyHtml = serializers.CharField(source="body_html")

    class Meta(ArticleSummarySerializer.Meta):
        fields = [*ArticleSummarySerializer.Meta.fields, "body", "bodyHtml"]


class ArticleQuerySerializer(serializers.Serializer[None]):
    topic = serializers.ChoiceField(ArticleTopic.choices, required=False)
    search = serializers.CharField(max_length=100, required=False, allow_blank=True)
