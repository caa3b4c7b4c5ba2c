"""Create the tables of zones, POIs and cached upstream cells."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "osm_zone",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("geometry", Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), nullable=False),
        sa.Column("attributes", JSONB, nullable=False),
        sa.Column("region_ids", ARRAY(sa.Integer), nullable=False),
    )
    op.create_table(
        "official_zone",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("geometry", Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), nullable=False),
        sa.Column("attributes", JSONB, nullable=False),
        sa.Column("zone_key", sa.Text, nullable=False),
        sa.Column("file_name", sa.Text, nullable=False),
    )
    op.create_table(
        "osm_poi",
        sa.Column("osm_id", sa.Text, primary_key=True),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("ele_m", sa.Double),
        sa.Column("geometry", Geometry("POINT", srid=4326, spatial_index=False), nullable=False),
        sa.Column("region_ids", ARRAY(sa.Integer), nullable=False),
    )
    for table_name in ("osm_zone", "official_zone", "osm_poi"):
        op.create_index(f"idx_{table_name}_geometry", table_name, ["geometry"], postgresql_using="gist")
    op.create_table(
        "cached_cell",
        sa.Column("dataset", sa.Text, primary_key=True),
        sa.Column("x", sa.Integer, primary_key=True),
        sa.Column("y", sa.Integer, primary_key=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("content", sa.Text, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("cached_cell", "osm_poi", "official_zone", "osm_zone"):
        op.drop_table(table_name)
