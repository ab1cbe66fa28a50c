export const TABS = [
  { route: "index", title: "Patterns", icon: "patterns", selectedIcon: "patternsFilled" },
  { route: "stock", title: "Stock", icon: "stock", selectedIcon: "stockFilled" },
  { route: "community", title: "Community", icon: "community", selectedIcon: "communityFilled" },
  { route: "me", title: "Me", icon: "me", selectedIcon: "meFilled" },
] as const;
