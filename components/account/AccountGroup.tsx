import { useState, type ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useShowToast } from "@/context/ToastProvider";
import { useDeleteAccount, useSignOut } from "@/hooks/account/useEndSession";
import { useOnlineAction } from "@/hooks/community/useGatedAction";
import { describeApiError } from "@/lib/api/describeApiError";

export function AccountGroup(): ReactNode {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const runOnline = useOnlineAction();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="signOut"
          title="Sign out"
          trailing={null}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon="delete"
          title="Delete account"
          isDestructive
          trailing={null}
          onPress={() => runOnline(() => setOpenSheet("delete"))}
        />
      </ListGroup>
      {openSheet === "signOut" && (
        <ConfirmSheet
          title="Sign out?"
          description="Your patterns and stock stay on this phone."
          confirmLabel="Sign out of Peglight"
          describeError={describeApiError}
          onConfirm={async () => {
            await signOut();
            showToast({ message: "Signed out" });
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title="Delete your account?"
          description="Your profile, posts, saves, follows and blocks will be removed for good. Your patterns and stock stay on this phone."
          confirmLabel="Delete my account"
          isDestructive
          describeError={describeApiError}
          onConfirm={async () => {
            await deleteAccount();
            showToast({ message: "Your account was deleted" });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
