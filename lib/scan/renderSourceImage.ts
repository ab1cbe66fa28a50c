import {
  BlendMode,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkVertices,
} from "@shopify/react-native-skia";

import { MAX_SCAN_IMAGE_EDGE } from "@/constants/limits";
import { measureSides } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import { createSkiaImage } from "@/lib/photo/skiaPixels";
import type { Lattice } from "@/lib/recognition/types";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";

import { getLatticeCorners, getVertex } from "./latticeGeometry";

/** A printed code is sharp at this many pixels a cell. More would only take storage. */
const MAX_CELL_PIXELS = 48;

/** A mesh with this many quads on a side follows perspective and page curl to within a pixel. */
const MAX_MESH_SIDE = 50;

const JPEG_QUALITY = 88;

function chooseCellPixels(lattice: Lattice): number {
  const sourcePitch = measureSides(getLatticeCorners(lattice)).width / lattice.width;
  const limit = Math.floor(MAX_SCAN_IMAGE_EDGE / Math.max(lattice.width, lattice.height));
  return Math.min(Math.ceil(sourcePitch), MAX_CELL_PIXELS, limit);
}

/** The lattice lines that the mesh uses, from 0 to `cellCount`. */
function listMeshLines(cellCount: number): number[] {
  const quadCount = Math.min(cellCount, MAX_MESH_SIDE);
  return Array.from({ length: quadCount + 1 }, (_, index) =>
    Math.round((index * cellCount) / quadCount),
  );
}

/** Triangles at their positions in the output, textured from their positions in the photo. */
function createMesh(lattice: Lattice, cellPixels: number): SkVertices {
  const columns = listMeshLines(lattice.width);
  const rows = listMeshLines(lattice.height);
  const nodes = rows.flatMap((row) => columns.map((column) => ({ column, row })));
  const indices = nodes.flatMap(({ column, row }, index) => {
    if (column === lattice.width || row === lattice.height) return [];
    const below = index + columns.length;
    return [index, index + 1, below, index + 1, below + 1, below];
  });
  const positions = nodes.map(({ column, row }) =>
    Skia.Point(column * cellPixels, row * cellPixels),
  );
  const texturePoints = nodes.map(({ column, row }) => {
    const { x, y } = getVertex(lattice, column, row);
    return Skia.Point(x, y);
  });
  return Skia.MakeVertices(VertexMode.Triangles, positions, texturePoints, undefined, indices);
}

/** Straightens the cells of `lattice` into JPEG bytes whose edges are the grid's edges. */
export function renderSourceImage(image: RgbaImage, lattice: Lattice): Uint8Array {
  const cellPixels = chooseCellPixels(lattice);
  const size = { width: lattice.width * cellPixels, height: lattice.height * cellPixels };
  const texture = createSkiaImage(image);
  const { Clamp } = TileMode;
  const shader = texture.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None);
  const paint = Skia.Paint();
  paint.setShader(shader);
  const mesh = createMesh(lattice, cellPixels);

  const output = drawOffscreen(size, (canvas) => canvas.drawVertices(mesh, BlendMode.Src, paint));
  const bytes = output.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [output, mesh, paint, shader, texture]) resource.dispose();
  return bytes;
}
