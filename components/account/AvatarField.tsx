import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/community/Avatar";
import { PhotoProblemBanner } from "@/components/photo/PhotoProblemBanner";
import { Button } from "@/components/ui/Button";
import { MenuSheet, type MenuItem } from "@/components/ui/MenuSheet";
import type { ProfileEdit } from "@/hooks/account/useUpdateProfile";
import { usePhotoPicker } from "@/hooks/photo/usePhotoPicker";
import type { Account } from "@/lib/api/generated/schemas";

type AvatarFieldProps = {
  account: Account;
  value: ProfileEdit["avatar"];
  onChange: (value: ProfileEdit["avatar"]) => void;
};

export function AvatarField({ account, value, onChange }: AvatarFieldProps): ReactNode {
  const { takePhoto, choosePhoto, isOpening, problem } = usePhotoPicker(
    "/account/profile",
    onChange,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const currentUrl = account.profileChange?.avatarUrl ?? account.avatarUrl;
  const avatarUrl = value === undefined ? currentUrl : (value?.previewUri ?? null);

  const items: MenuItem[] = [
    { icon: "camera", title: "Camera", onPress: takePhoto },
    { icon: "images", title: "Library", onPress: choosePhoto },
  ];
  if (avatarUrl !== null) {
    const onPress = (): void => onChange(null);
    items.push({ icon: "delete", title: "Remove picture", isDestructive: true, onPress });
  }

  return (
    <View className="gap-3">
      <View className="items-center gap-3">
        <Avatar
          artist={{ displayName: account.displayName, avatarUrl }}
          size={112}
          isPrivate={avatarUrl !== account.avatarUrl}
        />
        <Button
          label={avatarUrl === null ? "Add a picture" : "Change picture"}
          variant="secondary"
          size="small"
          isBusy={isOpening}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <PhotoProblemBanner problem={problem} />
      {isMenuOpen && (
        <MenuSheet title="Profile picture" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}
