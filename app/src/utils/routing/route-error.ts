import type { ApiErrorBody, Grade } from "@/types/api";

/** A refused route. `body` is what the server would respond with. */
export class RouteError extends Error {
  readonly body: ApiErrorBody;

  constructor(
    code: ApiErrorBody["code"],
    message: string,
    waypointIndex: number | null = null,
    requiredGrade: Grade | null = null,
  ) {
    super(message);
    this.body = { code, message, waypointIndex, requiredGrade };
  }
}
