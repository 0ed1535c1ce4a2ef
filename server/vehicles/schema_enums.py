ENUM_NAMES = {"RvType": "vehicles.models.RvType"}
