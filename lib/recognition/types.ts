import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

export type RecognitionRequest = {
  image: RgbaImage;
  /** The outer corners of the cell area, as a finger places them. The first becomes the top left. */
  corners: Corners;
  /** The size that the user entered. It is obeyed. */
  size?: GridSize;
};

/** Where the cells are in the image. */
export type Lattice = GridSize & {
  /** x and y in image pixels of each cell corner: `height + 1` rows of `width + 1` pairs. */
  vertices: Float32Array;
};

/** What decided the codes: the printed labels, or the fill colors alone. */
export type MatchMethod = "label" | "color";

export type CellMatches = {
  /** Row-major palette indexes, or `EMPTY_CELL`. */
  cells: Uint16Array;
  /** One value from 0 to 1 for each cell. */
  confidences: Float32Array;
};

export type RecognizedChart = {
  /** Upright: for a sideways or upside-down photo, it is turned so that the labels read. */
  lattice: Lattice;
  /** The method that suits this chart. */
  method: MatchMethod;
  /** `label` is absent when the chart has no printed codes. */
  matches: { color: CellMatches; label?: CellMatches };
};

export type RecognitionErrorCode = "grid_not_found" | "grid_too_large";

export type RecognitionResult = RecognizedChart | { error: RecognitionErrorCode };
