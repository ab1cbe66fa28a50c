import { createCopyName } from "./createCopyName";

test("appends the suffix", () => {
  expect(createCopyName("Fox")).toBe("Fox copy");
});

test("stays within 60 characters and keeps emoji whole", () => {
  expect(createCopyName("🦊".repeat(30))).toBe(`${"🦊".repeat(27)} copy`);
});
