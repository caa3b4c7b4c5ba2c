"""Records together with how well their source could be checked."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from cairnbook.schemas import DataSource, SourceState, SourceStatus

RecordT = TypeVar("RecordT")

STATES_BY_SEVERITY = [SourceState.CHECKED, SourceState.STALE, SourceState.UNAVAILABLE]


@dataclass(frozen=True)
class SourceResult(Generic[RecordT]):
    """What a source holds for an area. `checked_at` is None when `state` is UNAVAILABLE."""

    records: list[RecordT]
    state: SourceState
    checked_at: datetime | None

    def create_status(self, source: DataSource) -> SourceStatus:
        """Describe this result as the status of `source`."""
        return SourceStatus(source=source, state=self.state, checked_at=self.checked_at)


def combine_results(results: Sequence[SourceResult[RecordT]]) -> SourceResult[RecordT]:
    """Concatenate the records of one or more results, with the worst state and the oldest check."""
    state = max((result.state for result in results), key=STATES_BY_SEVERITY.index)
    check_times = [result.checked_at for result in results if result.checked_at]
    return SourceResult(
        records=[record for result in results for record in result.records],
        state=state,
        checked_at=None if state is SourceState.UNAVAILABLE else min(check_times),
    )
