from django.db import migrations


class Migration(migrations.Migration):
    """Counting a request need not wait for the disk. A database crash resets the counters."""

    dependencies = [("core", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE core_ratelimitcounter SET UNLOGGED",
            "ALTER TABLE core_ratelimitcounter SET LOGGED",
        )
    ]
