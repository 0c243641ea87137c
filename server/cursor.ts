// A change time is a count of microseconds since the epoch; a cursor is its ISO 8601 form.
// With milliseconds, a push of 500 records would run half a second ahead of the clock.

export function formatCursor(changeTimeUs: bigint): string {
  const microseconds = String(changeTimeUs % 1000n).padStart(3, '0');
  return new Date(Number(changeTimeUs / 1000n))
    .toISOString()
    .replace('Z', `${microseconds}Z`);
}

export function parseCursor(cursor: string): bigint {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return (
    BigInt(Date.parse(cursor)) * 1000n + BigInt(microseconds.padEnd(3, '0'))
  );
}
