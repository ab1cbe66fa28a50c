import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { readListFile } from "@/lib/stock/list/readListFile";

/** Calls `onRead` with the text of the file that the user picks, unless they cancel. */
export function usePickListFile(
  onRead: (text: string) => void,
): UseMutationResult<void, Error, void> {
  const { documentPicker } = useServices();
  return useMutation({
    async mutationFn() {
      const document = await documentPicker.pickDocument();
      if (document) onRead(await readListFile(document).finally(document.release));
    },
  });
}
