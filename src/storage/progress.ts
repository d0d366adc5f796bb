/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Maps the progress of one step onto the range `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + (end - start) * fraction);
}

/** Lets React render and handle touches. Awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
