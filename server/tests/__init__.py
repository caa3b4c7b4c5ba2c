"""Server tests; they run against a real PostgreSQL server with PostGIS."""
