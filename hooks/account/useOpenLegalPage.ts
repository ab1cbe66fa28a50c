import { openBrowserAsync } from "expo-web-browser";

import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesProvider";
import { useShowToast } from "@/context/ToastProvider";

type LegalPage = "terms" | "privacy" | "contact";

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl } = useServices();
  const showToast = useShowToast();
  return (page) => {
    const options = { toolbarColor: colors.background, controlsColor: colors.accent };
    openBrowserAsync(`${apiUrl}/legal/${page}`, options).catch(() =>
      showToast({ message: "Couldn't open the page in a browser.", tone: "danger" }),
    );
  };
}
