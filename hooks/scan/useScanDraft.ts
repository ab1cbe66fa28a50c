import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import type { ScanDraft } from "@/lib/review/scanDraft";

const DRAFT_KEY = ["scanDraft"];

/** The unfinished review, or null. The cache never expires: on a full disk it is the only copy. */
export function useScanDraft(): UseQueryResult<ScanDraft | null> {
  const { scanDraft } = useRepositories();
  return useQuery({
    queryKey: DRAFT_KEY,
    queryFn: scanDraft.read,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** For a screen under Review, which `useScanDraft` would render again on every correction. */
export function useGetScanDraft(): () => ScanDraft | null {
  const queryClient = useQueryClient();
  return () => queryClient.getQueryData<ScanDraft | null>(DRAFT_KEY) ?? null;
}

/**
 * The function shows the new draft at once, and resolves when its write has settled. It never
 * rejects: `useHasDraftWriteFailed` reports a failure.
 */
export function useSetScanDraft(): (draft: ScanDraft) => Promise<void> {
  const { scanDraft } = useRepositories();
  const queryClient = useQueryClient();
  const write = useMutation({ mutationKey: DRAFT_KEY, mutationFn: scanDraft.write });
  return async (draft) => {
    queryClient.setQueryData(DRAFT_KEY, draft);
    await Promise.allSettled([write.mutateAsync(draft)]);
  };
}

/** Whether the latest finished write of the draft failed, from any screen. */
export function useHasDraftWriteFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: DRAFT_KEY },
    select: ({ state }) => state.status,
  });
  return statuses.findLast((status) => status !== "pending") === "error";
}

export function useDeleteScanDraft(): () => Promise<void> {
  const { scanDraft } = useRepositories();
  const queryClient = useQueryClient();
  return async () => {
    await scanDraft.delete();
    queryClient.setQueryData(DRAFT_KEY, null);
  };
}
