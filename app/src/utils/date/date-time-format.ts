const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached format: on Hermes each new one is slow to create, and holds native memory. */
export function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = formatsByKey.get(key) ?? createDateTimeFormat(locale, options);
  formatsByKey.set(key, format);
  return format;
}

/**
 * Falls back to the phone's time zone if `options.timeZone` is unknown. Hermes accepts only the names that the
 * operating system lists, which may lack "Europe/Kyiv", "Asia/Kolkata" or "Etc/GMT+2".
 */
function createDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}
