/** A wall-clock time is what the clocks of a time zone show, stored as if it were a UTC instant. */

export function toWallClock(time: number, timeZone: string): number {
  const format = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    second: "2-digit",
    hourCycle: "h23",
  });
  const [day, month, year, hour, minute, second] = format.format(time).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second, new Date(time).getUTCMilliseconds());
}

/** The instant at which the clocks of `timeZone` show `wallClock`. */
export function fromWallClock(wallClock: number, timeZone: string): number {
  // The UTC offset depends on the instant, so a first estimate is refined once.
  const estimate = wallClock - (toWallClock(wallClock, timeZone) - wallClock);
  return wallClock - (toWallClock(estimate, timeZone) - estimate);
}
