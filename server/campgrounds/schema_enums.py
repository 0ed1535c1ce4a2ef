ENUM_NAMES = {
    "Amenity": "campgrounds.choices.Amenity",
    "Discount": "campgrounds.choices.Discount",
    "ParkType": "campgrounds.choices.ParkType",
    "SourceName": "campgrounds.choices.SourceName",
}
