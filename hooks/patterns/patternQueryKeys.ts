export const patternQueryKeys = {
  all: ["patterns"] as const,
  listing: ["patterns", "listing"] as const,
  detail: (id: string | undefined): unknown[] => ["patterns", "detail", id],
  thumbnail: (id: string, updatedAt: string): string[] => ["patterns", "thumbnail", id, updatedAt],
};
