export const TOOLS = ["pan", "pencil", "fill", "eraser", "eyedropper", "replace"] as const;

export type Tool = (typeof TOOLS)[number];

/** Whether the tool places the selected color. */
export function isColorTool(tool: Tool): boolean {
  return tool === "pencil" || tool === "fill" || tool === "replace";
}

/** Whether dragging one finger draws. With the other tools it pans. */
export function isStrokeTool(tool: Tool): boolean {
  return tool === "pencil" || tool === "eraser";
}
