"""Create the region table."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "region",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column("boundary", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.Column("import_id", sa.Uuid, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_downloaded", sa.Boolean, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("region")
