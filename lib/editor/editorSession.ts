import type { Pattern } from "@/lib/pattern/pattern";

import { createAutosaver, type WriteDocument } from "./autosaver";
import { areGridsEqual, extractDocument, type EditorDocument } from "./document";
import { createHistory, pushState, redoState, undoState, type History } from "./history";
import { applyLayoutChange, haveSameLayout, type LayoutChange } from "./layoutChange";

export type HistoryDirection = "undo" | "redo";

export type EditorState = {
  document: EditorDocument;
  canUndo: boolean;
  canRedo: boolean;
  hasSaveFailed: boolean;
};

export type EditorSession = {
  getState: () => EditorState;
  subscribe: (listener: () => void) => () => void;
  /** One undo step, unless `cells` equal the current ones. The session keeps the array. */
  commitCells: (cells: Uint16Array) => void;
  changeLayout: (change: LayoutChange) => void;
  stepHistory: (direction: HistoryDirection) => void;
  /** Whether `stepHistory(direction)` would cross a `LayoutChange`. */
  stepChangesLayout: (direction: HistoryDirection) => boolean;
  /** Retries a failed save. Resolves with whether the current document is stored. */
  save: () => Promise<boolean>;
  /** Takes a change that another screen stored as an undo step. */
  syncStoredPattern: (pattern: Pattern) => void;
};

const HISTORY_STEPS = { undo: undoState, redo: redoState };

/** The state of one open editor: the document, its undo history and its autosave. */
export function createEditorSession(pattern: Pattern, writeDocument: WriteDocument): EditorSession {
  const initialDocument = extractDocument(pattern);
  const autosaver = createAutosaver(initialDocument, pattern.updatedAt, writeDocument);
  const listeners = new Set<() => void>();
  let history = createHistory(initialDocument);
  let state: EditorState = {
    document: initialDocument,
    canUndo: false,
    canRedo: false,
    hasSaveFailed: false,
  };

  function updateState(changes: Partial<EditorState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function save(): Promise<boolean> {
    const isSaved = await autosaver.save(state.document);
    if (state.hasSaveFailed === isSaved) updateState({ hasSaveFailed: !isSaved });
    return isSaved;
  }

  function setHistory(nextHistory: History<EditorDocument>): void {
    history = nextHistory;
    const { past, present, future } = history;
    updateState({
      document: present,
      canUndo: past.length > 0,
      canRedo: future.length > 0,
    });
    void save();
  }

  function commitDocument(document: EditorDocument): void {
    setHistory(pushState(history, document));
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commitCells(cells) {
      const document = { ...state.document, cells };
      if (!areGridsEqual(document, state.document)) commitDocument(document);
    },
    changeLayout: (change) => commitDocument(applyLayoutChange(state.document, change)),
    stepHistory: (direction) => setHistory(HISTORY_STEPS[direction](history)),
    stepChangesLayout: (direction) =>
      !haveSameLayout(HISTORY_STEPS[direction](history).present, history.present),
    save,
    syncStoredPattern(storedPattern) {
      const document = extractDocument(storedPattern);
      if (autosaver.observeStored(document, storedPattern.updatedAt)) commitDocument(document);
    },
  };
}
