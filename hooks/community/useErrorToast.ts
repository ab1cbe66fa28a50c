import { useShowToast } from "@/context/ToastProvider";
import { useReportAfterUnmount } from "@/hooks/useReportAfterUnmount";
import { hasErrorCode } from "@/lib/api/apiError";
import { describeApiError } from "@/lib/api/describeApiError";

/** The returned function shows why a request failed, unless it was a previous member's. */
export function useErrorToast(): (error: Error) => void {
  const showToast = useShowToast();
  return (error) => {
    if (hasErrorCode(error, "session_changed")) return;
    showToast({ message: describeApiError(error), tone: "danger" });
  };
}

/** The same for a form that shows its own errors: the toast appears only once it has unmounted. */
export function useErrorToastAfterUnmount(summary: string): (error: Error) => void {
  const reportAfterUnmount = useReportAfterUnmount();
  return (error) => {
    if (hasErrorCode(error, "session_changed")) return;
    reportAfterUnmount(`${summary} ${describeApiError(error)}`);
  };
}
