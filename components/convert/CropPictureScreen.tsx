import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CornerCrop } from "@/components/photo/CornerCrop";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { StackScreen } from "@/components/ui/StackScreen";
import { Text } from "@/components/ui/Text";
import { useCroppedPicture } from "@/hooks/convert/useCroppedPicture";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { createRectangleCorners } from "@/lib/image/homography";
import type { Photo } from "@/lib/photo/photo";

import { AdjustPatternScreen } from "./AdjustPatternScreen";

type CropPictureScreenProps = { photo: Photo; onChooseAnother: () => void };

export function CropPictureScreen({ photo, onChooseAnother }: CropPictureScreenProps): ReactNode {
  const [corners, setCorners] = useState(() => createRectangleCorners(photo.width, photo.height));
  const cropping = useCroppedPicture(photo);
  useHardwareBack(cropping.data ? cropping.reset : onChooseAnother);

  if (cropping.data) return <AdjustPatternScreen picture={cropping.data} onBack={cropping.reset} />;
  return (
    <StackScreen
      title="Crop the picture"
      onBack={onChooseAnother}
      footer={
        <>
          {cropping.isError ? (
            <Banner
              tone="danger"
              message="Couldn't read the picture. Try again, or choose another."
            />
          ) : (
            <Text variant="caption" color="muted" className="text-center">
              Crop close to the subject to keep more detail.
            </Text>
          )}
          <View className="flex-row gap-2.5">
            <Button label="Change" variant="secondary" onPress={onChooseAnother} />
            <Button
              label="Next"
              className="flex-1"
              isBusy={cropping.isPending}
              onPress={() => cropping.mutate(corners)}
            />
          </View>
        </>
      }
    >
      <CornerCrop
        photo={photo}
        shape="rectangle"
        corners={corners}
        isDisabled={cropping.isPending}
        onChange={setCorners}
      />
    </StackScreen>
  );
}
