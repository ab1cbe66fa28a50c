import type { Corners, ImagePoint } from "@/lib/image/rgbaImage";
import type { Lattice } from "@/lib/recognition/types";

export function getVertex({ width, vertices }: Lattice, column: number, row: number): ImagePoint {
  const offset = 2 * (row * (width + 1) + column);
  return { x: vertices[offset], y: vertices[offset + 1] };
}

export function getLatticeCorners(lattice: Lattice): Corners {
  const { width, height } = lattice;
  return [
    getVertex(lattice, 0, 0),
    getVertex(lattice, width, 0),
    getVertex(lattice, width, height),
    getVertex(lattice, 0, height),
  ];
}

/** The clockwise quarter turns, from 0 to 3, that make the top side of `corners` run rightward. */
export function countTurnsToUpright([topLeft, topRight]: Corners): number {
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  return (4 - Math.round(angle / (Math.PI / 2))) % 4;
}
