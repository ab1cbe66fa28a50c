import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/community/Avatar";
import { Badge } from "@/components/ui/Badge";
import { CARD_CLASSES } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import type { Account } from "@/lib/api/generated/schemas";
import { formatCount } from "@/lib/formatting";

export function ProfileCard({ account }: { account: Account }): ReactNode {
  const router = useRouter();
  const changeState = account.profileChange?.state;
  return (
    <SpringPressable
      accessibilityHint="Edits your profile"
      onPress={() => router.navigate("/account/profile")}
      surfaceClassName={`flex-row items-center gap-3.5 p-3.5 ${CARD_CLASSES}`}
    >
      <Avatar artist={account} size={60} />
      <View className="flex-1 gap-0.5">
        <Text variant="headline">{account.displayName}</Text>
        <Text variant="caption" color="muted" isTabular>
          {formatCount(account.followerCount, "follower")}
        </Text>
        {changeState === "pending" && <Badge label="Change in review" tone="accent" />}
        {changeState === "rejected" && <Badge label="Change rejected" tone="danger" />}
      </View>
      <Icon name="edit" color="accent" />
    </SpringPressable>
  );
}
