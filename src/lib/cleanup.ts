/** Runs a cleanup step whose failure must not change the outcome of the action that needs it. */
export async function attemptCleanup(cleanUp: () => unknown): Promise<void> {
  try {
    await cleanUp();
  } catch {
    // Nothing references what is left behind, and a later launch removes it.
  }
}
