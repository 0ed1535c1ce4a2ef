from django.core.management import call_command


def seed() -> None:
    call_command("import_articles")
