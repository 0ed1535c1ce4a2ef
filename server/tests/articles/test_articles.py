from collections import Counter

import pytest
from django.core.management import CommandError, call_command

from articles.models import Article, ArticleTopic

FRONT_MATTER = "---\ntitle: Tires\nsummary: Check them.\ntopic: diy\npublished: 2020-01-02\n---\n"

pytestmark = pytest.mark.django_db


def import_text(directory, text):
    (directory / "tires.md").write_bytes(text.encode())
    call_command("import_articles", directory)
    return Article.objects.get()


def list_titles(client, **query):
    return [article["title"] for article in client.get("/articles", query).json()["results"]]


def test_bundled_library_has_three_articles_a_topic():
    call_command("import_articles")

    topics = Article.objects.values_list("topic", flat=True)
    assert Counter(topics) == dict.fromkeys(ArticleTopic.values, 3)


def test_reader_gets_html(client, tmp_path):
    article = import_text(tmp_path, FRONT_MATTER + "Use a **gauge**.")

    body_html = client.get(f"/articles/{article.id}").json()["bodyHtml"]
    assert body_html == "<p>Use a <strong>gauge</strong>.</p>\n"


def test_second_import_updates_the_same_article(tmp_path):
    first_id = import_text(tmp_path, FRONT_MATTER + "Old").id

    article = import_text(tmp_path, FRONT_MATTER + "New")

    assert (article.id, article.body) == (first_id, "New")


def test_byte_order_mark_and_crlf_change_nothing(tmp_path):
    text = FRONT_MATTER + "One\n\nTwo"
    expected_html = import_text(tmp_path, text).body_html

    assert import_text(tmp_path, "\ufeff" + text.replace("\n", "\r\n")).body_html == expected_html


@pytest.mark.parametrize(
    "body",
    [
        "<script>alert(1)</script>",
        "<img src=x onerror=alert(1)>",
        "[link](javascript:alert(1))",
        "[link](data:image/png;base64,AAAA)",
    ],
)
def test_active_content_is_removed(tmp_path, body):
    body_html = import_text(tmp_path, FRONT_MATTER + body).body_html

    assert not any(marker in body_html for marker in ("<script", "<img", "href"))


def test_image_is_embedded(tmp_path):
    (tmp_path / "a b.png").write_bytes(b"png")

    body_html = import_text(tmp_path, FRONT_MATTER + "![Tire](<a b.png>)").body_html

    assert 'src="data:image/png;base64,cG5n"' in body_html


@pytest.mark.parametrize("source", ["../outside.png", "https://example.com/a.png", "missing.png"])
def test_image_outside_the_directory_is_refused(tmp_path, source):
    with pytest.raises(CommandError, match=r"tires\.md: image"):
        import_text(tmp_path, FRONT_MATTER + f"![Tire]({source})")


def test_image_over_500_kb_is_refused(tmp_path):
    (tmp_path / "tire.png").write_bytes(bytes(500_001))

    with pytest.raises(CommandError, match="exceeds 500000 bytes"):
        import_text(tmp_path, f"{FRONT_MATTER}![Tire](tire.png)")


def test_cover_over_8_kb_is_refused(tmp_path):
    (tmp_path / "tire.png").write_bytes(bytes(8001))

    with pytest.raises(CommandError, match="exceeds 8000 bytes"):
        import_text(tmp_path, FRONT_MATTER.replace("topic:", "cover: tire.png\ntopic:") + "Text")


def test_invalid_file_is_named_and_nothing_is_published(tmp_path):
    (tmp_path / "a-valid.md").write_text(FRONT_MATTER + "Text")

    with pytest.raises(CommandError, match=r"tires\.md: topic"):
        import_text(tmp_path, FRONT_MATTER.replace("diy", "cooking") + "Text")
    assert not Article.objects.exists()


def test_future_article_is_not_listed(client, tmp_path):
    import_text(tmp_path, FRONT_MATTER.replace("2020", "2099") + "Text")

    assert list_titles(client) == []


def test_search_matches_every_word_of_the_body(client):
    call_command("import_articles")

    assert list_titles(client, search="BLEACH funnel") == ["Sanitize your fresh water system"]


def test_topic_filters_the_list(client, tmp_path):
    import_text(tmp_path, FRONT_MATTER + "Text")

    assert (list_titles(client, topic="diy"), list_titles(client, topic="tips")) == (["Tires"], [])


def test_list_item_has_the_values_of_the_article(client, tmp_path):
    article = import_text(tmp_path, f"{FRONT_MATTER}Text")
    detail = client.get(f"/articles/{article.id}").json()
    del detail["body"], detail["bodyHtml"]

    assert client.get("/articles").json()["results"] == [detail]


def test_list_of_1000_articles_takes_two_queries(client, django_assert_num_queries):
    values = {"topic": "diy", "reading_minutes": 1, "published_at": "2020-01-01T00:00:00Z"}
    Article.objects.bulk_create(Article(slug=str(index), **values) for index in range(1000))

    with django_assert_num_queries(2):
        client.get("/articles")
