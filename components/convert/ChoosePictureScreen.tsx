import type { ReactNode } from "react";

import { PhotoSourceButtons } from "@/components/photo/PhotoSourceButtons";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePhotoPicker } from "@/hooks/photo/usePhotoPicker";
import type { Photo } from "@/lib/photo/photo";

export function ChoosePictureScreen({ onPhoto }: { onPhoto: (photo: Photo) => void }): ReactNode {
  const picker = usePhotoPicker("/convert", onPhoto);
  return (
    <StackScreen
      title="From a picture"
      footer={<PhotoSourceButtons picker={picker} primarySource="library" />}
    >
      <EmptyState
        picture="flower"
        title="Turn any picture into beads"
        message="A pet, a cartoon or a game sprite. It is converted on your phone, even offline."
      />
    </StackScreen>
  );
}
