import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesProvider";
import { scanPhoto, type ScanRequest, type ScanResult } from "@/lib/scan/scanPhoto";

/** "failed" is any unexpected error, such as a full disk while decoding. */
export type RecognitionOutcome = ScanResult | { error: "failed" };

export type Recognition = {
  /** From 0 to 1, or null when no scan is running. */
  progress: number | null;
  /** Resolves with null if the scan is canceled or its screen closes. */
  start: (request: ScanRequest) => Promise<RecognitionOutcome | null>;
  cancel: () => void;
};

export function useRecognition(): Recognition {
  const services = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function start(request: ScanRequest): Promise<RecognitionOutcome | null> {
    cancel();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number | null): void => {
      if (!signal.aborted) setProgress(fraction);
    };
    onProgress(0);
    const outcome = await scanPhoto(request, services, { signal, onProgress }).catch(
      (error: unknown) => {
        if (!signal.aborted) console.warn("scanPhoto failed", error);
        return { error: "failed" as const };
      },
    );
    onProgress(null);
    return signal.aborted ? null : outcome;
  }

  return { progress, start, cancel };
}
