/**
 * Runs a worklet function away from the UI and React threads. The arguments and the result are
 * copied between runtimes, and a running task cannot be interrupted.
 */
export type BackgroundRunner = <Arguments extends unknown[], Result>(
  task: (...taskArguments: Arguments) => Result,
  ...taskArguments: Arguments
) => Promise<Result>;

/** For commands and tests, which have no UI to keep responsive. */
export const runInline: BackgroundRunner = async (task, ...taskArguments) => task(...taskArguments);
