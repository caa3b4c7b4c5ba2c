"""Create the tables behind the base tiles."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "map_feature",
        sa.Column("osm_id", sa.Text, primary_key=True),
        sa.Column("source_layer", sa.Text, primary_key=True),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("min_zoom", sa.SmallInteger, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("ele", sa.SmallInteger),
        sa.Column("grade", sa.SmallInteger),
        sa.Column("is_tunnel", sa.Boolean, nullable=False),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("region_ids", sa.ARRAY(sa.Integer), nullable=False),
        sa.Column("geometry", Geometry(srid=3857, spatial_index=False), nullable=False),
        sa.Column(
            "geometry_z11",
            Geometry(srid=3857, spatial_index=False),
            sa.Computed("CASE WHEN min_zoom <= 11 THEN ST_Simplify(geometry, 12) END", persisted=True),
        ),
        sa.Column(
            "geometry_z8",
            Geometry(srid=3857, spatial_index=False),
            sa.Computed("CASE WHEN min_zoom <= 8 THEN ST_Simplify(geometry, 150) END", persisted=True),
        ),
    )
    for column_name in ("geometry", "geometry_z11", "geometry_z8"):
        op.create_index(
            f"idx_map_feature_{column_name}", "map_feature", [column_name], postgresql_using="gist"
        )
    op.create_table(
        "contour",
        sa.Column("cell_x", sa.Integer, primary_key=True),
        sa.Column("cell_y", sa.Integer, primary_key=True),
        sa.Column("ele", sa.SmallInteger, primary_key=True),
        sa.Column("region_id", sa.Integer, nullable=False),
        sa.Column("geometry", Geometry(srid=3857, spatial_index=False), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("contour")
    op.drop_table("map_feature")
