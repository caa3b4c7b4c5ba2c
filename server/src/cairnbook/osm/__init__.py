"""What the feature packages share to import OpenStreetMap (OSM) data and to serve it."""
