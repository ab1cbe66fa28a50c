import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import type { PostSummary } from "@/lib/api/generated/schemas";

const BADGES: Record<PostSummary["state"], BadgeProps> = {
  pending: { label: "Pending review", tone: "accent" },
  approved: { label: "Published", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  removed: { label: "Removed", tone: "danger" },
};

export function PostStateBadge({ state }: Pick<PostSummary, "state">): ReactNode {
  return <Badge {...BADGES[state]} />;
}
