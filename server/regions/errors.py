class RegionImportError(Exception):
    """The import failed. The message names the cause, and the current region is unchanged."""
