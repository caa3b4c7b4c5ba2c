"""Create the tables of the routing graph."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "walkable_way",
        sa.Column("way_id", sa.BigInteger, primary_key=True),
        sa.Column("first_node_index", sa.Integer, primary_key=True),
        sa.Column("geometry", Geometry("LINESTRING", srid=4326, spatial_index=False), nullable=False),
        sa.Column("node_ids", ARRAY(sa.BigInteger), nullable=False),
        sa.Column("grade", sa.SmallInteger),
        sa.Column("cost_factor", sa.Double, nullable=False),
        sa.Column("is_off_ground", sa.Boolean, nullable=False),
        sa.Column("region_ids", ARRAY(sa.Integer), nullable=False),
    )
    op.create_index("idx_walkable_way_geometry", "walkable_way", ["geometry"], postgresql_using="gist")
    op.create_table(
        "spot_height",
        sa.Column("node_id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("geometry", Geometry("POINT", srid=4326, spatial_index=False), nullable=False),
        sa.Column("elevation_m", sa.Double, nullable=False),
        sa.Column("region_ids", ARRAY(sa.Integer), nullable=False),
    )
    op.create_index("idx_spot_height_geometry", "spot_height", ["geometry"], postgresql_using="gist")
    op.create_table(
        "graph_tile",
        sa.Column("x", sa.Integer, primary_key=True),
        sa.Column("y", sa.Integer, primary_key=True),
        sa.Column("data", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("graph_tile")
    op.drop_table("spot_height")
    op.drop_table("walkable_way")
