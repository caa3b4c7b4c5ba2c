export type GpxErrorCode = "unreadable" | "empty" | "tooLarge" | "waypointsOnly" | "noTrack" | "noValidPoints";

export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode) {
    super(`The GPX file was rejected with code ${code}.`);
    this.code = code;
  }
}
