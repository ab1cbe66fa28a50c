import { useNavigation, useRouter } from "expo-router";

/**
 * The returned function closes the screens at the top of the stack whose route is in `routeNames`.
 * It does nothing once the user has left the caller's screen, as they can during a slow request.
 */
export function useCloseScreens(routeNames: string[]): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => {
    if (!navigation.isFocused()) return;
    const routes = navigation.getState()?.routes ?? [];
    const targetIndex = routes.findLastIndex(({ name }) => !routeNames.includes(name));
    if (targetIndex === -1) router.replace("/community");
    else router.dismiss(routes.length - 1 - targetIndex);
  };
}
