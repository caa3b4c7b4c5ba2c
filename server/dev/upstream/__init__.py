"""Stand-ins for the upstream clients. None of them uses the network."""
