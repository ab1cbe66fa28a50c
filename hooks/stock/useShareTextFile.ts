import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { SHARE_FAILED_MESSAGE } from "@/constants/messages";
import { useServices } from "@/context/ServicesProvider";
import { useShowToast } from "@/context/ToastProvider";
import { createFileName } from "@/lib/export/createFileName";

const MIME_TYPES = { txt: "text/plain", csv: "text/csv" };

type TextFile = { title: string; extension: keyof typeof MIME_TYPES; text: string };

/** A failure is shown in a toast. */
export function useShareTextFile(): UseMutationResult<void, Error, TextFile> {
  const { shareSheet } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ title, extension, text }) =>
      shareSheet.shareFile({
        fileName: createFileName(title, extension),
        mimeType: MIME_TYPES[extension],
        chunks: [text],
      }),
    onError: () => showToast({ message: SHARE_FAILED_MESSAGE, tone: "danger" }),
  });
}
