/** The width of the row ruler and the height of the column ruler, in points. */
export const RULER_SIZE = { x: 26, y: 20 } as const;
