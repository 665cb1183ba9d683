import { server } from '../../support/api-test';

/** Converts `HH:mm` on 11 January 2027, or `DDTHH:mm` in that month, to an instant. */
export function toJanuaryInstant(text) {
  return (
    text &&
    new Date(`2027-01-${text.includes('T') ? '' : '11T'}${text}Z`).toISOString()
  );
}

export function setTime(text) {
  server.setCurrentTime(toJanuaryInstant(text));
}

export async function runTasksAt(text) {
  setTime(text);
  await server.runDueTasks();
}

export function buildTimes(start, end, ...breaks) {
  const toSpan = (span) => ({
    start: toJanuaryInstant(span[0]),
    end: toJanuaryInstant(span[1]),
  });
  return { ...toSpan([start, end]), breaks: breaks.map(toSpan) };
}
