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
