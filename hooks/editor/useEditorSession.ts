import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useWritePattern } from "@/hooks/patterns/usePatternMutations";
import {
  createEditorSession,
  type EditorSession,
  type EditorState,
} from "@/lib/editor/editorSession";
import type { Pattern } from "@/lib/pattern/pattern";

/** Opens `pattern` for editing. Every edit is written at once, so leaving needs no extra save. */
export function useEditorSession(pattern: Pattern): [EditorState, EditorSession] {
  const writeDocument = useWritePattern(pattern.id);
  const [session] = useState(() => createEditorSession(pattern, writeDocument));
  const showToast = useShowToast();

  useEffect(() => session.syncStoredPattern(pattern), [pattern, session]);

  // A failed save gets another try as the app closes, and when the user returns from freeing space.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void session.save());
    return () => subscription.remove();
  }, [session]);

  // A write that is still running when the screen closes has no banner left to report to.
  useEffect(() => {
    async function saveOrShowToast(): Promise<void> {
      if (await session.save()) return;
      const action = { label: "Retry", onPress: () => void saveOrShowToast() };
      showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger", action });
    }
    return () => {
      if (!session.getState().hasSaveFailed) void saveOrShowToast();
    };
  }, [session, showToast]);

  return [useSyncExternalStore(session.subscribe, session.getState), session];
}
