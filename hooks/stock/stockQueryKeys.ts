export const stockQueryKeys = {
  stock: ["stock"] as const,
  settings: ["stockSettings"] as const,
};
