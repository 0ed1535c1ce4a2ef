from django.db import migrations

# The two settings fix how timestamps and floats are written, which makes the function immutable.
CREATE_FUNCTION = """
    CREATE FUNCTION render_campground_summary(
        id uuid, name text, lat float8, lng float8, locality text,
        types text[], discounts text[], amenities text[],
        "maxSiteLengthM" float8, "maxTrailerLengthM" float8,
        "avgRating" float8, "reviewCount" integer, "avgDownMbps" float8, "thumbnailPath" text,
        "dataChangedAt" timestamptz, "updatedAt" timestamptz
    ) RETURNS text LANGUAGE sql IMMUTABLE SET timezone = 'UTC' SET extra_float_digits = 1 AS $$
        SELECT left(right(row_to_json(summary)::text, -1), -1) FROM (
            SELECT id, name, lat, lng, locality, types, discounts, amenities,
                "maxSiteLengthM", "maxTrailerLengthM", "avgRating", "reviewCount", "avgDownMbps",
                "thumbnailPath", "dataChangedAt", "updatedAt"
        ) AS summary
    $$
"""
ADD_COLUMN = """
    ALTER TABLE campgrounds_campground ADD summary_members text GENERATED ALWAYS AS (
        render_campground_summary(
            id, name, lat, lng, locality, types, discounts, amenities,
            max_site_length_m, max_trailer_length_m, avg_rating, review_count, avg_down_mbps,
            thumbnail_path, data_changed_at, updated_at
        )
    ) STORED
"""


class Migration(migrations.Migration):
    dependencies = [
        ("campgrounds", "0001_initial"),
    ]

    operations = [
        migrations.RunSQL(CREATE_FUNCTION, "DROP FUNCTION render_campground_summary"),
        migrations.RunSQL(ADD_COLUMN, "ALTER TABLE campgrounds_campground DROP summary_members"),
    ]
