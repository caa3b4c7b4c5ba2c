"""Imported regions: the import pipeline and the server's coverage."""
