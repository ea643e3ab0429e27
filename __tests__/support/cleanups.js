const cleanups = [];

/** Runs `cleanup` when the present test ends, latest first. */
export function afterThisTest(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length) {
    await cleanups.pop()();
  }
}
