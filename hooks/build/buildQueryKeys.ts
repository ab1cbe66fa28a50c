export const buildQueryKeys = {
  all: ["build"] as const,
  pattern: (patternId: string): string[] => ["build", patternId],
  hasProgress: (patternId: string): string[] => ["build", patternId, "hasProgress"],
  progress: (patternId: string, updatedAt: string): string[] => [
    "build",
    patternId,
    "progress",
    updatedAt,
  ],
  session: (patternId: string, updatedAt: string): string[] => [
    "build",
    patternId,
    "session",
    updatedAt,
  ],
  settings: ["build", "settings"] as const,
};
