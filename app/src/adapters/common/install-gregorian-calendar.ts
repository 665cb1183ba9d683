// temporal-polyfill derives UTC offsets from `formatToParts` with the era of the iso8601 calendar,
// which is empty in current CLDR data. Hermes on iOS types each part by its position, so an empty
// part shifts the others and the offset becomes NaN. The Gregorian calendar has the same dates and
// a non-empty era. The polyfill captures the constructor at import, so entry points import this first.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (
    DateTimeFormat,
    [locales, options]: [string?, Intl.DateTimeFormatOptions?],
  ) =>
    new DateTimeFormat(
      locales,
      options?.calendar === 'iso8601'
        ? { ...options, calendar: undefined }
        : options,
    ),
});
