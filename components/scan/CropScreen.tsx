import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { CornerCrop } from "@/components/photo/CornerCrop";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePhotoHandoff } from "@/hooks/photo/usePhotoHandoff";
import { useCropStep } from "@/hooks/scan/useCropStep";
import { useStartReview } from "@/hooks/scan/useStartReview";
import type { Photo } from "@/lib/photo/photo";

import { CropControls } from "./CropControls";
import { ScanProgress } from "./ScanProgress";

export function CropScreen({ photo }: { photo: Photo }): ReactNode {
  const router = useRouter();
  const { startReview, replacement } = useStartReview();
  const step = useCropStep(photo, startReview);
  const { offerPhoto } = usePhotoHandoff();

  function convertInstead(): void {
    offerPhoto("/convert", photo.uri);
    router.replace("/convert");
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StackScreen
        title="Line up the grid"
        actions={
          <IconButton
            icon="rotate"
            label="Rotate"
            variant="plain"
            isDisabled={step.progress !== null}
            onPress={step.rotate}
          />
        }
        footer={
          step.progress === null ? (
            <CropControls step={step} onConvert={convertInstead} />
          ) : (
            <ScanProgress fraction={step.progress} onCancel={step.cancel} />
          )
        }
      >
        <CornerCrop
          photo={photo}
          corners={step.corners}
          quarterTurns={step.quarterTurns}
          gridSize={step.gridSize}
          isDisabled={step.progress !== null}
          onChange={step.moveCorners}
        />
        {replacement && (
          <MenuSheet
            title="You have an unfinished scan"
            description={`“${replacement.draftName}” isn't saved as a pattern yet.`}
            onClose={replacement.dismiss}
            items={[
              {
                icon: "scan",
                title: "Finish that one",
                onPress: () => router.navigate("/scan/review"),
              },
              {
                icon: "delete",
                title: "Replace it with this one",
                isDestructive: true,
                onPress: replacement.confirm,
              },
            ]}
          />
        )}
      </StackScreen>
    </KeyboardAvoidingView>
  );
}
