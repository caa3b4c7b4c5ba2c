"""Base, terrain and slope tiles."""
