"""Community hike reports."""
