"""Generates a fictional alpine valley in the North Atlantic, as an OSM extract and a DEM."""
