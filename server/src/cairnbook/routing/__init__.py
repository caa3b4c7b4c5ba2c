"""The routing graph and the route search."""
