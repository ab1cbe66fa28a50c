import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { QueryProvider } from "@/context/QueryProvider";
import { ToastProvider } from "@/context/ToastProvider";

import { ConfirmSheet } from "./ConfirmSheet";
import { ToastHost } from "./ToastHost";

function DeleteSheet({ onConfirm }) {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <ConfirmSheet
      title="Delete this pattern?"
      description="This can't be undone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={() => setIsOpen(false)}
    />
  );
}

/** Presses Delete, and returns the function that makes the deletion fail. */
async function startDeletion() {
  const deletion = Promise.withResolvers();
  await render(
    <QueryProvider>
      <ToastProvider>
        <DeleteSheet onConfirm={() => deletion.promise} />
        <ToastHost />
      </ToastProvider>
    </QueryProvider>,
  );
  await userEvent.press(await screen.findByText("Delete"));
  return () => act(async () => deletion.reject(new Error("the disk is full")));
}

beforeEach(() => jest.useFakeTimers());

test("Cancel is disabled while the confirmed action runs", async () => {
  await startDeletion();

  expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
});

test("a failure is reported once while the sheet is open", async () => {
  const rejectDeletion = await startDeletion();

  await rejectDeletion();

  expect(await screen.findAllByText(SAVE_FAILED_MESSAGE)).toHaveLength(1);
});

test("a failure is reported after the sheet was closed", async () => {
  const rejectDeletion = await startDeletion();
  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByText("Delete this pattern?")).toBeNull();

  await rejectDeletion();

  expect(await screen.findByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
});
