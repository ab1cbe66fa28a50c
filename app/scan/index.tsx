import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { PhotoProblemBanner } from "@/components/photo/PhotoProblemBanner";
import { RecentPhotoStrip } from "@/components/scan/RecentPhotoStrip";
import { ResumeScanCard } from "@/components/scan/ResumeScanCard";
import { ScanIntro } from "@/components/scan/ScanIntro";
import { Button } from "@/components/ui/Button";
import { StackScreen } from "@/components/ui/StackScreen";
import { useScanPhoto } from "@/context/ScanPhotoProvider";
import { usePhotoPicker } from "@/hooks/photo/usePhotoPicker";

export default function ScanScreen(): ReactNode {
  const router = useRouter();
  const [, setPhoto] = useScanPhoto();
  const picker = usePhotoPicker((photo) => {
    setPhoto(photo);
    router.navigate("/scan/crop");
  });

  return (
    <StackScreen
      title="Scan a chart"
      footer={
        <>
          <PhotoProblemBanner problem={picker.problem} />
          {picker.isOpening ? (
            <Button label="Opening photo" variant="secondary" isBusy onPress={picker.choosePhoto} />
          ) : (
            <View className="flex-row gap-2.5">
              <Button
                label="Library"
                icon="images"
                variant="secondary"
                className="flex-1"
                onPress={picker.choosePhoto}
              />
              <Button label="Camera" icon="camera" className="flex-1" onPress={picker.takePhoto} />
            </View>
          )}
        </>
      }
    >
      <ScrollView contentContainerClassName="grow pb-4">
        <ResumeScanCard />
        <ScanIntro />
        <RecentPhotoStrip onSelect={picker.openUri} />
      </ScrollView>
    </StackScreen>
  );
}
