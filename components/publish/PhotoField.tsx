import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PhotoProblemBanner } from "@/components/photo/PhotoProblemBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePhotoPicker } from "@/hooks/photo/usePhotoPicker";
import type { Photo } from "@/lib/photo/photo";

import { ContentPrompt } from "./ContentPrompt";

type PhotoFieldProps = {
  photo: Photo | undefined;
  onChange: (photo: Photo) => void;
  errorMessage?: string;
};

export function PhotoField({ photo, onChange, errorMessage }: PhotoFieldProps): ReactNode {
  const { takePhoto, choosePhoto, isOpening, problem } = usePhotoPicker(
    "/publish?kind=finished",
    onChange,
  );
  const buttons = (
    <>
      <Button label="Camera" icon="camera" variant="secondary" size="small" onPress={takePhoto} />
      <Button
        label="Library"
        icon="images"
        variant="secondary"
        size="small"
        onPress={choosePhoto}
      />
    </>
  );

  return (
    <View className="gap-3">
      {isOpening ? (
        <Skeleton className="aspect-[4/3] rounded-card" />
      ) : photo ? (
        <Card>
          <View className="aspect-[4/3] bg-stage">
            <Image
              source={photo.previewUri}
              accessibilityLabel="Your photo"
              cachePolicy="memory"
              contentFit="contain"
              style={{ flex: 1 }}
            />
          </View>
          <View className="flex-row flex-wrap justify-center gap-2.5 p-3">{buttons}</View>
        </Card>
      ) : (
        <ContentPrompt
          picture="camera"
          message="Show what you made. The photo's location isn't shared."
          errorMessage={errorMessage}
        >
          {buttons}
        </ContentPrompt>
      )}
      <PhotoProblemBanner problem={problem} />
    </View>
  );
}
