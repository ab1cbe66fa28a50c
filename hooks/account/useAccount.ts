import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useCommunity, useSession } from "@/context/SessionProvider";
import { useQueryDefaults } from "@/hooks/community/useQueryDefaults";
import { getAccount } from "@/lib/api/generated/endpoints";
import type { Account } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";

/** Has no data for a guest. */
export function useAccount(): UseQueryResult<Account> {
  const { client } = useCommunity();
  return useQuery({
    ...useQueryDefaults(useSession() !== null),
    queryKey: communityQueryKeys.account,
    queryFn: ({ signal }) => getAccount({ client, signal }),
  });
}
