import { useRouter } from "expo-router";

/** A screen opened by a link has nothing under it, and goes to Patterns instead. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
