"""Grades as the numbers 1 to 6, which is how the graph stores T1 to T6."""

from cairnbook.routing.schemas import Grade

ASSUMED_GRADE = 2
MIN_ALPINE_GRADE = 4
HARDEST_GRADE = 6
CLOSED_GRADE = HARDEST_GRADE + 1  # exceeds every grade limit

GRADE_BY_NUMBER = dict(enumerate(Grade, start=1))
NUMBER_BY_GRADE = {grade: number for number, grade in GRADE_BY_NUMBER.items()}
