import { useEffect, useRef } from "react";

import { useShowToast } from "@/context/ToastProvider";

/**
 * For a sheet that can be closed while its request runs. The returned function shows a failure's
 * `message` as a toast if the sheet, whose banner would show it, has been unmounted.
 */
export function useReportAfterUnmount(): (message: string) => void {
  const showToast = useShowToast();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return (message) => {
    if (!isMountedRef.current) showToast({ tone: "danger", message });
  };
}
