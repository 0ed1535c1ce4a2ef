const cleanups: (() => unknown)[] = [];

/** Registers work for the end of the current test. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
