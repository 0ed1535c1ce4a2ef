from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from articles.importer import ArticleFileError, import_articles

BUNDLED_DIRECTORY = Path(__file__).resolve().parents[2] / "content"


class Command(BaseCommand):
    help = "Publish a directory of Markdown files. The default is the bundled library."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", nargs="?", type=Path, default=BUNDLED_DIRECTORY)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            article_count = import_articles(options["directory"])
        except ArticleFileError as error:
            raise CommandError(f"{error}. Nothing was published.") from error
        self.stdout.write(f"Published {article_count} articles.")
