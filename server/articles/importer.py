import math
from pathlib import Path
from typing import Any

import frontmatter
import yaml
from django.db import transaction
from rest_framework import serializers

from articles.models import Article, ArticleTopic
from articles.rendering import build_image_url, render_html

WORDS_PER_MINUTE = 200
MAX_COVER_BYTES = 8_000


class ArticleFileError(Exception):
    pass


class FrontMatterSerializer(serializers.Serializer[None]):
    title = serializers.CharField(max_length=120)
    summary = serializers.CharField(max_length=240)
    topic = serializers.ChoiceField(ArticleTopic.choices)
    cover = serializers.CharField(default="")
    published = serializers.DateTimeField(source="published_at")


def read_article(path: Path) -> dict[str, Any]:
    metadata, body = frontmatter.parse(path.read_text(encoding="utf-8-sig"))
    # YAML reads `published` as a date or a datetime. The serializer reads the text of either.
    values = {key: str(value) for key, value in metadata.items() if value is not None}
    serializer = FrontMatterSerializer(data=values)
    if not serializer.is_valid():
        raise ValueError(
            " ".join(f"{key}: {errors[0]}" for key, errors in serializer.errors.items())
        )
    if not body:
        raise ValueError("the body is empty")
    fields = dict(serializer.validated_data)
    cover = fields.pop("cover")
    return {
        **fields,
        "cover_url": build_image_url(cover, path.parent, MAX_COVER_BYTES) if cover else "",
        "body": body,
        "body_html": render_html(body, path.parent),
        "reading_minutes": math.ceil(len(body.split()) / WORDS_PER_MINUTE),
    }


@transaction.atomic
def import_articles(directory: Path) -> int:
    """Publish every Markdown file in `directory`, or none if one is invalid. Return the count."""
    paths = sorted(directory.glob("*.md"))
    if not paths:
        raise ArticleFileError(f"{directory} holds no .md file")
    for path in paths:
        try:
            Article.objects.update_or_create(slug=path.stem, defaults=read_article(path))
        except (ValueError, yaml.YAMLError) as error:
            raise ArticleFileError(f"{path.name}: {error}") from error
    return len(paths)
