import { createContext, use, useState, type PropsWithChildren, type ReactNode } from "react";

import type { Photo } from "@/lib/photo/photo";

type ScanPhotoState = [photo: Photo | null, setPhoto: (photo: Photo) => void];

const ScanPhotoContext = createContext<ScanPhotoState | null>(null);

/** Carries the picked photo from the Scan screen to the crop screen. */
export function ScanPhotoProvider({ children }: PropsWithChildren): ReactNode {
  const state = useState<Photo | null>(null);
  return <ScanPhotoContext value={state}>{children}</ScanPhotoContext>;
}

export function useScanPhoto(): ScanPhotoState {
  const state = use(ScanPhotoContext);
  if (!state) throw new Error("no ScanPhotoProvider above this component");
  return state;
}
