import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";

import { ChipField } from "@/components/ui/ChipField";
import { FormTextField } from "@/components/ui/FormTextField";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackScreen } from "@/components/ui/StackScreen";
import { Text } from "@/components/ui/Text";
import { useGatedAction } from "@/hooks/community/useGatedAction";
import { usePublishForm } from "@/hooks/community/usePublishForm";
import { usePublishPost } from "@/hooks/community/usePublishPost";
import { CATEGORIES, CATEGORY_LABELS, type PostKind } from "@/lib/community/posts";
import type { Pattern } from "@/lib/pattern/pattern";

import { PatternField } from "./PatternField";
import { PhotoField } from "./PhotoField";
import { PublishedState } from "./PublishedState";
import { PublishFooter } from "./PublishFooter";

const KIND_OPTIONS = [
  { value: "pattern", label: "Pattern" },
  { value: "finished", label: "Finished piece" },
] as const;

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

type PublishFormProps = { initialKind: PostKind; initialPattern?: Pattern };

export function PublishForm({ initialKind, initialPattern }: PublishFormProps): ReactNode {
  const form = usePublishForm(initialKind, initialPattern);
  const { publishing, uploadedFraction } = usePublishPost();
  const runGated = useGatedAction();
  if (publishing.data) return <PublishedState title={publishing.data.title} />;

  return (
    <StackScreen
      title="Publish"
      footer={
        <PublishFooter
          isPending={publishing.isPending}
          uploadedFraction={uploadedFraction}
          error={publishing.error}
          onSubmit={() =>
            form.submitForm((draft) => runGated("publish", () => publishing.mutate(draft)))
          }
        />
      }
    >
      <ScrollBody>
        <View
          pointerEvents={publishing.isPending ? "none" : "auto"}
          className={`gap-5 ${publishing.isPending ? "opacity-60" : ""}`}
        >
          <SegmentedControl
            label="Kind of post"
            options={KIND_OPTIONS}
            value={form.kind}
            onChange={form.setKind}
          />
          {form.kind === "pattern" ? (
            <PatternField
              pattern={form.pattern}
              onChoose={form.choosePattern}
              errorMessage={form.contentError}
            />
          ) : (
            <PhotoField
              photo={form.photo}
              onChange={form.setPhoto}
              errorMessage={form.contentError}
            />
          )}
          <FormTextField control={form.control} name="title" label="Title" returnKeyType="done" />
          {form.kind === "pattern" && (
            <Controller
              control={form.control}
              name="category"
              render={({ field, fieldState }) => (
                <ChipField
                  label="Category"
                  options={CATEGORY_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                  errorMessage={fieldState.error?.message}
                />
              )}
            />
          )}
          <Text variant="caption" color="muted">
            A person reviews every post before others see it. Share only your own work, or work you
            have permission to share.
          </Text>
        </View>
      </ScrollBody>
      <LeaveGuard
        isActive={form.hasInput || publishing.isPending}
        title={publishing.isPending ? "Leave while it's uploading?" : "Discard this post?"}
        description={
          publishing.isPending
            ? "It goes on uploading, and then shows under My posts. If it fails, you'll have to start again."
            : "It hasn't been submitted yet."
        }
        confirmLabel={publishing.isPending ? "Leave" : "Discard"}
      />
    </StackScreen>
  );
}
