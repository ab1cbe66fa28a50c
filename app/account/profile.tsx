import type { ReactNode } from "react";
import { View } from "react-native";

import { MemberScreen } from "@/components/account/MemberScreen";
import { ProfileForm } from "@/components/account/ProfileForm";
import { RequestErrorState } from "@/components/community/RequestErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAccount } from "@/hooks/account/useAccount";

export default function ProfileScreen(): ReactNode {
  const { data: account, error, refetch } = useAccount();
  return (
    <MemberScreen title="Edit profile">
      {account ? (
        <ProfileForm account={account} />
      ) : error ? (
        <RequestErrorState title="Couldn't load your profile" error={error} onRetry={refetch} />
      ) : (
        <View accessible aria-label="Loading" className="gap-5 px-4 pt-2">
          <Skeleton className="h-28 w-28 self-center rounded-full" />
          <Skeleton className="h-12 rounded-card" />
        </View>
      )}
    </MemberScreen>
  );
}
