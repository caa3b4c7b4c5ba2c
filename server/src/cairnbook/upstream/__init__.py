"""HTTP plumbing and the grid cell cache that the upstream clients share."""
