"""Add the data version, and the table of zones that an import could not assemble."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("region", sa.Column("data_version", sa.Text, nullable=False, server_default="initial"))
    op.create_table(
        "osm_zone_gap",
        sa.Column("region_id", sa.Integer, primary_key=True),
        sa.Column("zone_id", sa.Text, primary_key=True),
        sa.Column("geometry", Geometry(srid=4326, spatial_index=False), nullable=False),
    )
    op.create_index("idx_osm_zone_gap_geometry", "osm_zone_gap", ["geometry"], postgresql_using="gist")


def downgrade() -> None:
    op.drop_table("osm_zone_gap")
    op.drop_column("region", "data_version")
