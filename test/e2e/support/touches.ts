const STEP_COUNT = 8;
const STEP_SECONDS = 0.01;

/** Moves fingers along straight strokes, each [[startX, startY], [endX, endY]], as real touch input. */
export async function dragFingers(page, ...strokes) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = fraction =>
    strokes.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Drags one finger and lifts it in motion. The events state their times, so a slow machine cannot slow the flick. */
export async function flickFinger(page, [x, y], pointsPerSecond) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const types = [
    'touchStart',
    ...Array(STEP_COUNT).fill('touchMove'),
    'touchEnd',
  ];
  for (const [step, type] of types.entries()) {
    const elapsedSeconds = Math.min(step, STEP_COUNT) * STEP_SECONDS;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{ x: x + pointsPerSecond * elapsedSeconds, y }],
      timestamp: startSeconds + elapsedSeconds,
    });
  }
  await session.detach();
}

/** Sends all four events before awaiting any, so that a slow machine cannot separate the taps. */
export async function doubleTap(page, [x, y]) {
  const session = await page.context().newCDPSession(page);
  const tap = [
    { type: 'touchStart', touchPoints: [{ x, y }] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  await Promise.all(
    [...tap, ...tap].map(event =>
      session.send('Input.dispatchTouchEvent', event),
    ),
  );
  await session.detach();
}
