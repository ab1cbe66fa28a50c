import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Card, CARD_CLASSES } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { useServices } from "@/context/ServicesProvider";
import { useRecentPhotos } from "@/hooks/scan/useRecentPhotos";

const THUMBNAIL_STYLE = { width: 88, height: 88 };

/** The library's latest photos. Access is asked for only when the user taps the offer. */
export function RecentPhotoStrip({ onSelect }: { onSelect: (uri: string) => void }): ReactNode {
  const { openSettings } = useServices();
  const { recentPhotos, requestAccess } = useRecentPhotos();
  if (!recentPhotos) return null;
  const { access, uris } = recentPhotos;

  return (
    <View className="gap-2">
      {uris.length > 0 && (
        <>
          <View className="px-4">
            <SectionLabel>Recent photos</SectionLabel>
          </View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            {uris.map((uri, index) => (
              <SpringPressable
                key={uri}
                aria-label={`Recent photo ${index + 1}`}
                surfaceClassName={CARD_CLASSES}
                onPress={() => onSelect(uri)}
              >
                <Image source={uri} style={THUMBNAIL_STYLE} />
              </SpringPressable>
            ))}
          </ScrollView>
        </>
      )}
      {access !== "granted" && (
        <Card className="mx-4">
          <ListRow
            icon="images"
            title="Show my recent photos"
            subtitle={
              access === "denied"
                ? "Allow photo access in Settings. Library works without it."
                : "Pick your latest screenshot in one tap"
            }
            onPress={access === "denied" ? openSettings : requestAccess}
          />
        </Card>
      )}
    </View>
  );
}
