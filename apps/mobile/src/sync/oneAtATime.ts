/**
 * Never runs `task` twice at once. Calls that come during a run share the one run that follows,
 * so each caller waits for a run that began after they asked.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let isWaiting = false;
  function run(): Promise<void> {
    isWaiting = false;
    return task();
  }
  return () => {
    if (!isWaiting) latest = latest.then(run, run);
    isWaiting = true;
    return latest;
  };
}
