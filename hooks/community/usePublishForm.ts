import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";

import { useRepositories } from "@/context/ServicesProvider";
import { useShowToast } from "@/context/ToastProvider";
import { publishFormSchema, type PublishFormValues } from "@/lib/community/forms";
import type { PostContent } from "@/lib/community/postImage";
import type { PostKind } from "@/lib/community/posts";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Photo } from "@/lib/photo/photo";

import type { PostDraft } from "./usePublishPost";

type PublishFormState = {
  control: Control<PublishFormValues>;
  kind: PostKind;
  setKind(kind: PostKind): void;
  pattern: Pattern | undefined;
  choosePattern(id: string): Promise<void>;
  photo: Photo | undefined;
  setPhoto(photo: Photo): void;
  /** Why the pattern or photo cannot be published, once the user has tried. */
  contentError: string | undefined;
  /** Whether leaving would lose a typed title or a photo. */
  hasInput: boolean;
  /** Calls `onValid` with the draft, or shows the errors beside their fields. */
  submitForm(onValid: (draft: PostDraft) => void): Promise<void>;
};

export function usePublishForm(initialKind: PostKind, initialPattern?: Pattern): PublishFormState {
  const { patterns } = useRepositories();
  const showToast = useShowToast();
  const [pattern, setPattern] = useState(initialPattern);
  const [photo, setPhoto] = useState<Photo>();
  const { control, handleSubmit, setValue, formState } = useForm<PublishFormValues>({
    resolver: zodResolver(publishFormSchema),
    defaultValues: { kind: initialKind, title: initialPattern?.name ?? "" },
  });
  const [kind, title] = useWatch({ control, name: ["kind", "title"] });
  const hasTypedTitle = title !== "" && title !== pattern?.name;

  function getContent(): PostContent | { error: string } {
    if (kind === "finished") return photo ? { kind, photo } : { error: "Add a photo." };
    if (!pattern) return { error: "Choose the pattern to publish." };
    const hasBeads = pattern.cells.some((cell) => cell !== EMPTY_CELL);
    return hasBeads ? { kind, grid: pattern } : { error: "This pattern has no beads yet." };
  }
  const content = getContent();

  return {
    control,
    kind,
    setKind: (newKind) => setValue("kind", newKind),
    pattern,
    async choosePattern(id) {
      const chosenPattern = await patterns.read(id).catch(() => null);
      if (!chosenPattern) {
        return showToast({ message: "Couldn't open that pattern.", tone: "danger" });
      }
      setPattern(chosenPattern);
      if (!hasTypedTitle) setValue("title", chosenPattern.name, { shouldValidate: true });
    },
    photo,
    setPhoto,
    contentError: formState.isSubmitted && "error" in content ? content.error : undefined,
    hasInput: hasTypedTitle || photo !== undefined,
    submitForm: (onValid) =>
      handleSubmit(
        (values) => {
          if ("error" in content) return;
          onValid({ title: values.title, category: values.category, content });
        },
        (errors) => {
          // An invalid title gets the focus. The category cannot, and may be scrolled out of view.
          const message = errors.title ? undefined : errors.category?.message;
          if (message) showToast({ message, tone: "danger" });
        },
      )(),
  };
}
