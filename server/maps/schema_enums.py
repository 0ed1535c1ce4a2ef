ENUM_NAMES = {"PlaceKind": "maps.places.PlaceKind"}
