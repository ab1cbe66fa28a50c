import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { PhotoPicker } from "@/hooks/photo/usePhotoPicker";

import { PhotoProblemBanner } from "./PhotoProblemBanner";

type PhotoSourceButtonsProps = { picker: PhotoPicker; primarySource: "camera" | "library" };

/** Library and Camera, with the picker's problem above them. */
export function PhotoSourceButtons({ picker, primarySource }: PhotoSourceButtonsProps): ReactNode {
  const isCameraPrimary = primarySource === "camera";
  return (
    <>
      <PhotoProblemBanner problem={picker.problem} />
      {picker.isOpening ? (
        <Button label="Opening photo" variant="secondary" isBusy onPress={picker.choosePhoto} />
      ) : (
        <View className={`gap-2.5 ${isCameraPrimary ? "flex-row" : "flex-row-reverse"}`}>
          <Button
            label="Library"
            icon="images"
            variant={isCameraPrimary ? "secondary" : "primary"}
            className="flex-1"
            onPress={picker.choosePhoto}
          />
          <Button
            label="Camera"
            icon="camera"
            variant={isCameraPrimary ? "primary" : "secondary"}
            className="flex-1"
            onPress={picker.takePhoto}
          />
        </View>
      )}
    </>
  );
}
