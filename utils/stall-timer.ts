const CHECK_INTERVAL_MILLISECONDS = 10_000;
const MAX_STALLED_CHECK_COUNT = 12;

export interface StallTimer {
  reportProgress(): void;
  stop(): void;
}

/**
 * Aborts `controller` after two minutes without progress. It counts checks instead of elapsed time,
 * which spares an iOS transfer that continued while the app was suspended.
 */
export function startStallTimer(controller: AbortController): StallTimer {
  let stalledCheckCount = 0;
  const timer = setInterval(() => {
    stalledCheckCount += 1;
    if (stalledCheckCount >= MAX_STALLED_CHECK_COUNT) {
      controller.abort();
    }
  }, CHECK_INTERVAL_MILLISECONDS);
  return {
    reportProgress() {
      stalledCheckCount = 0;
    },
    stop: () => clearInterval(timer),
  };
}
