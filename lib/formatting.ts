import { format, isThisYear, isToday, isYesterday } from "date-fns";

import type { GridSize } from "@/lib/pattern/grid";

const numberFormat = new Intl.NumberFormat("en-US");

/** 61400 gives "61,400". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `formatCount(1, "bead")` gives "1 bead", and `formatCount(1200, "bead")` gives "1,200 beads". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatSize({ width, height }: GridSize): string {
  return `${width} × ${height}`;
}

/** "Today", "Yesterday", "4 Jan", or "4 Jan 2026" for another year. */
export function formatDay(isoDate: string): string {
  if (isToday(isoDate)) return "Today";
  if (isYesterday(isoDate)) return "Yesterday";
  return format(isoDate, isThisYear(isoDate) ? "d MMM" : "d MMM yyyy");
}
