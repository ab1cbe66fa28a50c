import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesProvider";
import {
  getBoardErrorReason,
  type BoardErrorReason,
  type NearbyBoard,
} from "@/lib/build/board/boardTransport";
import { scanForBoards } from "@/lib/build/board/scanForBoards";

type ScanResult = { boards: NearbyBoard[]; isScanning: boolean; errorReason?: BoardErrorReason };

export type BoardScan = ScanResult & { restart(): void };

const INITIAL_RESULT: ScanResult = { boards: [], isScanning: true };

/** Scans until the timeout, until `isEnabled` turns false, or until the component unmounts. */
export function useBoardScan(isEnabled: boolean): BoardScan {
  const { boardTransport } = useServices();
  const [result, setResult] = useState(INITIAL_RESULT);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const updateResult = (changes: Partial<ScanResult>): void => {
      if (!signal.aborted) setResult((current) => ({ ...current, ...changes }));
    };
    scanForBoards(boardTransport, (boards) => updateResult({ boards }), signal).then(
      () => updateResult({ isScanning: false }),
      (error) => updateResult({ isScanning: false, errorReason: getBoardErrorReason(error) }),
    );
    return () => abortController.abort();
  }, [boardTransport, isEnabled, restartCount]);

  return {
    ...result,
    isScanning: isEnabled && result.isScanning,
    restart() {
      setResult(INITIAL_RESULT);
      setRestartCount(restartCount + 1);
    },
  };
}
