"""Short-range weather forecasts."""
