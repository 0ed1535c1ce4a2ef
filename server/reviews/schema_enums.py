ENUM_NAMES = {
    "Carrier": "reviews.models.Carrier",
    "ContentStatus": "reviews.models.ContentStatus",
    "TipCategory": "reviews.models.TipCategory",
}
