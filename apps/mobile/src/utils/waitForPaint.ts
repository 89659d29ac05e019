let nextPaint: Promise<void> | null = null;

/** Resolves after the next frame is painted. Callers share a promise, so React batches their updates. */
export function waitForPaint(): Promise<void> {
  nextPaint ??= new Promise((resolve) => {
    requestAnimationFrame(() => {
      nextPaint = null;
      setTimeout(resolve);
    });
  });
  return nextPaint;
}
