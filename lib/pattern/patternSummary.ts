import { countBeads, type BeadCount } from "./countBeads";
import type { Pattern } from "./pattern";

/** What a list shows of a pattern, without its cells. */
export type PatternSummary = Pick<Pattern, "id" | "name" | "width" | "height" | "updatedAt"> & {
  beadCounts: BeadCount[];
};

export function summarizePattern(pattern: Pattern): PatternSummary {
  const { id, name, width, height, updatedAt, cells } = pattern;
  return { id, name, width, height, updatedAt, beadCounts: countBeads(cells) };
}

export function sortByLastEdit(summaries: PatternSummary[]): PatternSummary[] {
  return [...summaries].sort(
    (first, second) =>
      Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
  );
}

function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps the patterns whose name contains every word of `query`, ignoring case and accents. */
export function searchSummaries(summaries: PatternSummary[], query: string): PatternSummary[] {
  const words = foldForSearch(query).split(/\s+/);
  return summaries.filter((summary) => {
    const name = foldForSearch(summary.name);
    return words.every((word) => name.includes(word));
  });
}
