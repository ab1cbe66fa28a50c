import type { ReactNode } from "react";

import { Gallery } from "@/components/ui/Gallery";
import { GallerySkeleton } from "@/components/ui/GallerySkeleton";
import type { PostSummary } from "@/lib/api/generated/schemas";

import { PagedContent, type PagedStateProps } from "./PagedContent";
import { PostCard } from "./PostCard";

function renderCard(post: PostSummary): ReactNode {
  return <PostCard post={post} />;
}

export function PostGallery(props: PagedStateProps<PostSummary>): ReactNode {
  return (
    <PagedContent {...props} skeleton={<GallerySkeleton />}>
      {(listProps) => (
        <Gallery {...listProps} bottomInset={props.bottomInset} renderCard={renderCard} />
      )}
    </PagedContent>
  );
}
