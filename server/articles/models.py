import uuid

from django.db import models


class ArticleTopic(models.TextChoices):
    DESTINATIONS = "destinations"
    DIY = "diy"
    TIPS = "tips"
    REVIEWS = "reviews"


class Article(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The source file's name without its extension. A re-import updates the row with this slug.
    slug = models.CharField(max_length=200, unique=True)
    title = models.CharField(max_length=120)
    summary = models.CharField(max_length=240)
    topic = models.CharField(max_length=16, choices=ArticleTopic)
    # A data URL. Lists carry it, so they show it without signal.
    cover_url = models.TextField(blank=True)
    body = models.TextField()
    body_html = models.TextField()
    reading_minutes = models.PositiveSmallIntegerField()
    published_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.title
