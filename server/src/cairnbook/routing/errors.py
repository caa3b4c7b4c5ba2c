"""The error of a refused route."""

from cairnbook.errors import ApiError, ErrorCode
from cairnbook.routing.schemas import Grade, RouteErrorBody


class RouteError(ApiError):
    """An ApiError whose body is a RouteErrorBody."""

    body: RouteErrorBody

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        waypoint_index: int | None = None,
        required_grade: Grade | None = None,
    ) -> None:
        super().__init__(code, message)
        self.body = RouteErrorBody(
            code=code, message=message, waypoint_index=waypoint_index, required_grade=required_grade
        )
