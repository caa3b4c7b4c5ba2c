"""Digital elevation models (DEM)."""
