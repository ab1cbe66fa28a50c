import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { PhotoSourceButtons } from "@/components/photo/PhotoSourceButtons";
import { RecentPhotoStrip } from "@/components/scan/RecentPhotoStrip";
import { ResumeScanCard } from "@/components/scan/ResumeScanCard";
import { ScanIntro } from "@/components/scan/ScanIntro";
import { StackScreen } from "@/components/ui/StackScreen";
import { useScanPhoto } from "@/context/ScanPhotoProvider";
import { usePhotoPicker } from "@/hooks/photo/usePhotoPicker";

export default function ScanScreen(): ReactNode {
  const router = useRouter();
  const [, setPhoto] = useScanPhoto();
  const picker = usePhotoPicker("/scan", (photo) => {
    setPhoto(photo);
    router.navigate("/scan/crop");
  });

  return (
    <StackScreen
      title="Scan a chart"
      footer={<PhotoSourceButtons picker={picker} primarySource="camera" />}
    >
      <ScrollView contentContainerClassName="grow pb-4">
        <ResumeScanCard />
        <ScanIntro />
        <RecentPhotoStrip onSelect={picker.openUri} />
      </ScrollView>
    </StackScreen>
  );
}
