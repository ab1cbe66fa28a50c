import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useId } from "react";

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. `isPending` is not enough
 * against a double tap, because both taps can arrive before the next render.
 */
export function useExclusiveMutation<Data, Variables>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, "mutationKey">,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...mutateArguments);
    },
  };
}
