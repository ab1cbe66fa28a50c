import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner } from "./Banner";
import { TextField } from "./TextField";

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test("a failure banner is announced", async () => {
  await render(<Banner tone="danger" message="Couldn't save." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Couldn't save.");
});

test("a field's error is announced", async () => {
  await render(<TextField label="Name" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
});

test("a field's hint is not announced", async () => {
  await render(<TextField label="Name" hint="Others see it." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
