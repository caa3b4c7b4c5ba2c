"""The table of cached upstream data."""

from datetime import datetime

from sqlalchemy import DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base


class CachedCell(Base):
    """One complete upstream result for one grid cell. `content` is a JSON array of API records."""

    __tablename__ = "cached_cell"

    dataset: Mapped[str] = mapped_column(Text, primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    fetched_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)
    content: Mapped[str] = mapped_column(Text)
