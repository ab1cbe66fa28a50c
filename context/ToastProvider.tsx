import { createContext, use, useState, type PropsWithChildren, type ReactNode } from "react";

export type Toast = {
  message: string;
  tone?: "success" | "danger";
  /** Such as Undo or Retry. */
  action?: { label: string; onPress: () => void };
};

type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** The function replaces the current toast; null dismisses it. An open sheet covers a toast. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("no ToastProvider above this component");
  return showToast;
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
