ENUM_NAMES = {
    "OfflinePackState": "offline_packs.models.OfflinePackState",
    "PackSectionName": "offline_packs.pack_format.PackSectionName",
}
