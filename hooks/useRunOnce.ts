import { useRef } from "react";

/**
 * Wraps `task` so that it succeeds at most once while the component is mounted. A busy state is not
 * enough against a double tap, because both taps can arrive before the next render.
 */
export function useRunOnce<Input, Result>(
  task: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const resultRef = useRef<Promise<Result>>(undefined);
  return (input) =>
    (resultRef.current ??= task(input).catch((error: unknown) => {
      resultRef.current = undefined;
      throw error;
    }));
}
