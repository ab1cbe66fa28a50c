export type Closeness = { label: string; tone: "success" | "accent" | "danger" };

/** Puts a ΔE2000 distance in a crafter's words. */
export function describeCloseness(deltaE: number): Closeness {
  if (deltaE < 2) return { label: "Nearly identical", tone: "success" };
  if (deltaE < 5) return { label: "Very close", tone: "success" };
  if (deltaE < 10) return { label: "Close", tone: "accent" };
  if (deltaE < 20) return { label: "Different", tone: "danger" };
  return { label: "Very different", tone: "danger" };
}
