import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

import { useServices } from "@/context/ServicesProvider";
import { useCommunity } from "@/context/SessionProvider";
import { useRunOnce } from "@/hooks/useRunOnce";
import { hasErrorCode } from "@/lib/api/apiError";
import { publishPost } from "@/lib/api/generated/endpoints";
import type { PostDetail } from "@/lib/api/generated/schemas";
import type { PublishFormValues } from "@/lib/community/forms";
import { convertGridToPatternData } from "@/lib/community/patternData";
import { createPostImage, type PostContent } from "@/lib/community/postImage";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useTrackEvent } from "./useAnalytics";
import { useCacheChange } from "./useCacheChange";
import { useErrorToastAfterUnmount } from "./useErrorToast";
import { useImageUpload } from "./useImageUpload";

export type PostDraft = Omit<PublishFormValues, "kind"> & { content: PostContent };

/** A retry of the same draft reuses both keys, so it uploads once and cannot post twice. */
type Submission = { draft: PostDraft; idempotencyKey: string; imageKey?: string };

function getSource(content: PostContent): object {
  return content.kind === "pattern" ? content.grid : content.photo;
}

function isSameDraft(first: PostDraft, second: PostDraft): boolean {
  return (
    first.title === second.title &&
    first.category === second.category &&
    getSource(first.content) === getSource(second.content)
  );
}

type PostPublishing = {
  publishing: UseMutationResult<PostDetail, Error, PostDraft>;
  uploadedFraction: number;
};

export function usePublishPost(): PostPublishing {
  const { client } = useCommunity();
  const { createId } = useServices();
  const changeCache = useCacheChange();
  const trackEvent = useTrackEvent();
  const { uploadBytes, uploadedFraction } = useImageUpload();
  const submissionRef = useRef<Submission>(undefined);
  const showErrorToast = useErrorToastAfterUnmount("Your post wasn't submitted.");

  async function submitDraft(draft: PostDraft): Promise<PostDetail> {
    if (!submissionRef.current || !isSameDraft(submissionRef.current.draft, draft)) {
      submissionRef.current = { draft, idempotencyKey: createId() };
    }
    const submission = submissionRef.current;
    const { title, category, content } = draft;
    submission.imageKey ??= await uploadBytes(await createPostImage(content));

    const patternFields = content.kind === "pattern" && {
      category,
      patternData: convertGridToPatternData(content.grid),
    };
    const { idempotencyKey, imageKey } = submission;
    const post = await publishPost(
      { idempotencyKey, kind: content.kind, title, imageKey, ...patternFields },
      { client },
    );
    void trackEvent("post_published");
    void changeCache({ staleKeys: [communityQueryKeys.ownPosts, communityQueryKeys.account] });
    return post;
  }

  const publishing = useMutation({
    mutationFn: useRunOnce(submitDraft),
    onError(error) {
      if (hasErrorCode(error, "upload_unavailable", "not_found")) submissionRef.current = undefined;
      showErrorToast(error);
    },
  });
  return { publishing, uploadedFraction };
}
