import { createFileName } from "./createFileName";

test.each([
  ["Autumn fox", "Autumn fox.png"],
  ["../../a/b:c?#%", "a b c.png"],
  ["小猫 2", "小猫 2.png"],
  ["🦊", "Peglight.png"],
  ["猫".repeat(60), `${"猫".repeat(50)}.png`],
])("%j gives %j", (text, expected) => {
  expect(createFileName(text, "png")).toBe(expected);
});
