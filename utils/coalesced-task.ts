/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one
 * further run, so each call's promise settles after a run that began after the call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
