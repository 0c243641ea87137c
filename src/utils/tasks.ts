/** Lets the UI handle input and render between two batches of work. */
export function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
