"""Cairnbook server: public map data for the app, with no user data."""
