"""Points of interest (POI)."""
