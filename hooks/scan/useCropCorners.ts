import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useServices } from "@/context/ServicesProvider";
import { rotateCorners } from "@/lib/image/cropGeometry";
import { createRectangleCorners } from "@/lib/image/homography";
import type { Corners } from "@/lib/image/rgbaImage";
import type { Photo } from "@/lib/photo/photo";
import { countTurnsToUpright } from "@/lib/scan/latticeGeometry";
import { findChartCorners } from "@/lib/scan/scanPhoto";

/** Where the corners came from. */
export type CornerOrigin = "searching" | "proposed" | "whole_photo" | "user";

export type CropCorners = {
  corners: Corners;
  origin: CornerOrigin;
  quarterTurns: number;
  setCorners: (corners: Corners) => void;
  /** Turns the photo a quarter clockwise. */
  rotate: () => void;
  /** Turns the photo so that these corners of a recognized grid are upright. */
  alignWith: (gridCorners: Corners) => void;
};

function turnCorners(corners: Corners, turnCount: number): Corners {
  return turnCount === 0 ? corners : turnCorners(rotateCorners(corners), turnCount - 1);
}

/** The crop of a photo: proposed automatically, until the user moves a corner. */
export function useCropCorners(photo: Photo): CropCorners {
  const services = useServices();
  const proposal = useQuery({
    queryKey: ["chartCorners", photo.previewUri],
    queryFn: () => findChartCorners(photo, services),
    staleTime: Infinity,
    gcTime: 0,
  });
  const [quarterTurns, setQuarterTurns] = useState(0);
  // Numbered for the unturned photo, as the proposal is.
  const [movedCorners, setMovedCorners] = useState<Corners>();

  const corners = useMemo(() => {
    const wholePhoto = createRectangleCorners(photo.width, photo.height);
    return turnCorners(movedCorners ?? proposal.data ?? wholePhoto, quarterTurns);
  }, [movedCorners, photo, proposal.data, quarterTurns]);

  function getOrigin(): CornerOrigin {
    if (movedCorners) return "user";
    if (proposal.isPending) return "searching";
    return proposal.data ? "proposed" : "whole_photo";
  }

  return {
    corners,
    origin: getOrigin(),
    quarterTurns,
    setCorners: (turned) => setMovedCorners(turnCorners(turned, (4 - quarterTurns) % 4)),
    rotate: () => setQuarterTurns((quarterTurns + 1) % 4),
    alignWith(gridCorners) {
      const extraTurns = countTurnsToUpright(gridCorners) - countTurnsToUpright(corners);
      setQuarterTurns((quarterTurns + extraTurns + 4) % 4);
    },
  };
}
