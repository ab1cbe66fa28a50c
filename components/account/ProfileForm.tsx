import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { ConnectionBanner } from "@/components/community/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useShowToast } from "@/context/ToastProvider";
import { useUpdateProfile, type ProfileEdit } from "@/hooks/account/useUpdateProfile";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { useGoBack } from "@/hooks/useGoBack";
import { describeApiError } from "@/lib/api/describeApiError";
import type { Account } from "@/lib/api/generated/schemas";
import { profileFormSchema, type ProfileFormValues } from "@/lib/community/forms";

import { AvatarField } from "./AvatarField";

export function ProfileForm({ account }: { account: Account }): ReactNode {
  const { profileChange } = account;
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const update = useUpdateProfile();
  const [avatar, setAvatar] = useState<ProfileEdit["avatar"]>();
  const pendingName = profileChange?.state === "pending" ? profileChange.displayName : null;
  const { control, handleSubmit, formState } = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: pendingName ?? account.displayName },
  });
  const hasChanges = formState.isDirty || avatar !== undefined;

  // In an effect, so that the leave guard is already off.
  const leaveAfterSave = useEffectEvent((saved: Account) => {
    showToast({ message: saved.profileChange ? "Sent for review" : "Profile saved" });
    goBack();
  });
  useEffect(() => {
    if (update.data) leaveAfterSave(update.data);
  }, [update.data]);

  return (
    <ScrollBody>
      <ConnectionBanner />
      {profileChange?.state === "pending" && (
        <Banner message={`Your change is in review. Others still see “${account.displayName}”.`} />
      )}
      {profileChange?.state === "rejected" && (
        <Banner
          tone="danger"
          message={`Your last change was rejected. ${profileChange.rejectReason ?? ""}`}
        />
      )}
      <AvatarField account={account} value={avatar} onChange={setAvatar} />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
        hint="A person reviews a new name or picture before others see it."
      />
      {isOnline && update.error && (
        <Banner tone="danger" message={describeApiError(update.error)} />
      )}
      <Button
        label="Save"
        // Saving without changes dismisses a rejection.
        isDisabled={!isOnline || !(hasChanges || profileChange?.state === "rejected")}
        isBusy={update.isPending}
        onPress={() => handleSubmit((values) => update.mutate({ ...values, avatar }))()}
      />
      <LeaveGuard
        isActive={hasChanges && !update.isSuccess}
        title="Discard your changes?"
        description="Your profile hasn't been saved."
        confirmLabel="Discard"
      />
    </ScrollBody>
  );
}
