import * as fc from "fast-check";

import { createPattern } from "@/test/createPattern";

import { createEditorSession } from "./editorSession";

const createCells = (value) => new Uint16Array(25).fill(value);
const getTimestamp = (second) => new Date(second * 1000).toISOString();
const pattern = createPattern({ cells: createCells(0), updatedAt: getTimestamp(0) });

/** A session whose writes stay pending until the test settles them. */
function createSession() {
  const writes = [];
  const session = createEditorSession(
    pattern,
    (document) =>
      new Promise((resolve, reject) => {
        const updatedAt = getTimestamp(writes.length + 1);
        const settleWrite = (action) => {
          action();
          return new Promise(setImmediate);
        };
        writes.push({
          value: document.cells[0],
          storedPattern: { ...pattern, ...document, updatedAt },
          resolve: () => settleWrite(() => resolve({ updatedAt })),
          reject: () => settleWrite(() => reject(new Error("the disk is full"))),
        });
      }),
  );
  return { session, writes, getValue: () => session.getState().document.cells[0] };
}

describe("history", () => {
  const editArbitrary = fc.oneof(
    fc.nat(290).map((value) => (session) => {
      const { cells } = session.getState().document;
      session.commitCells(cells.with(value % cells.length, value));
    }),
    fc
      .constantFrom(
        { type: "mirrorLeftRight" },
        { type: "rotateClockwise" },
        { type: "crop", rect: { column: -1, row: 1, width: 8, height: 6 } },
      )
      .map((change) => (session) => session.changeLayout(change)),
  );

  test("undo revisits every document in reverse, and redo replays them", async () => {
    await fc.assert(
      fc.property(fc.array(editArbitrary, { maxLength: 30 }), (edits) => {
        const { session } = createSession();
        const copyDocument = () => structuredClone(session.getState().document);
        const documents = [copyDocument()];
        const unsubscribe = session.subscribe(() => documents.push(copyDocument()));
        edits.forEach((applyEdit) => applyEdit(session));
        unsubscribe();

        for (const expected of documents.slice(0, -1).reverse()) {
          session.stepHistory("undo");
          expect(copyDocument()).toEqual(expected);
        }
        expect(session.getState().canUndo).toBe(false);
        for (const expected of documents.slice(1)) {
          session.stepHistory("redo");
          expect(copyDocument()).toEqual(expected);
        }
        expect(session.getState().canRedo).toBe(false);
      }),
    );
  });

  test("keeps the last 100 steps", () => {
    const { session, getValue } = createSession();
    for (let value = 1; value <= 130; value++) session.commitCells(createCells(value));

    while (session.getState().canUndo) session.stepHistory("undo");

    expect(getValue()).toBe(30);
  });

  test("an edit that changes nothing is not a step", () => {
    const { session } = createSession();
    session.commitCells(createCells(0));
    expect(session.getState().canUndo).toBe(false);
  });

  test("an edit after an undo discards the redo steps", () => {
    const { session } = createSession();
    session.commitCells(createCells(1));
    session.stepHistory("undo");
    session.commitCells(createCells(2));
    expect(session.getState().canRedo).toBe(false);
  });

  test("reports which steps cross a layout change", () => {
    const { session } = createSession();
    session.changeLayout({ type: "mirrorLeftRight" });
    session.commitCells(createCells(1));
    session.stepHistory("undo");

    expect(session.stepChangesLayout("undo")).toBe(true);
    expect(session.stepChangesLayout("redo")).toBe(false);
  });
});

describe("autosave", () => {
  test("edits made during a slow write are stored after it, as one write", async () => {
    const { session, writes } = createSession();
    [1, 2, 3].forEach((value) => session.commitCells(createCells(value)));
    expect(writes).toHaveLength(1);

    await writes[0].resolve();
    await writes[1].resolve();

    expect(writes.map(({ value }) => value)).toEqual([1, 3]);
  });

  test("an undo during a slow write is stored after it", async () => {
    const { session, writes } = createSession();
    session.commitCells(createCells(1));
    session.stepHistory("undo");

    await writes[0].resolve();

    expect(writes.map(({ value }) => value)).toEqual([1, 0]);
  });

  test("a failed write is reported and keeps the edit", async () => {
    const { session, writes, getValue } = createSession();
    session.commitCells(createCells(1));

    await writes[0].reject();

    expect(session.getState().hasSaveFailed).toBe(true);
    expect(getValue()).toBe(1);
  });

  test("a successful retry clears the failure", async () => {
    const { session, writes } = createSession();
    session.commitCells(createCells(1));
    await writes[0].reject();

    const retry = session.save();
    await writes[1].resolve();

    expect(await retry).toBe(true);
    expect(session.getState().hasSaveFailed).toBe(false);
  });
});

describe("a pattern stored by another screen", () => {
  const substituted = { ...pattern, cells: createCells(7), updatedAt: getTimestamp(60) };

  test("is shown and not written again", () => {
    const { session, writes, getValue } = createSession();
    session.syncStoredPattern(substituted);
    expect(getValue()).toBe(7);
    expect(writes).toEqual([]);
  });

  test("can be undone", () => {
    const { session, writes } = createSession();
    session.syncStoredPattern(substituted);
    session.stepHistory("undo");
    expect(writes.map(({ value }) => value)).toEqual([0]);
  });

  test("is ignored if only its name changed", () => {
    const { session } = createSession();
    session.syncStoredPattern({ ...substituted, name: "Fox", cells: createCells(0) });
    expect(session.getState().canUndo).toBe(false);
  });

  test("is not confused with the session's own earlier writes", async () => {
    const { session, writes, getValue } = createSession();
    [1, 2].forEach((value) => session.commitCells(createCells(value)));

    session.syncStoredPattern(writes[0].storedPattern);
    await writes[0].resolve();
    await writes[1].resolve();
    session.syncStoredPattern(writes[0].storedPattern);

    expect(getValue()).toBe(2);
    expect(writes).toHaveLength(2);
  });
});
