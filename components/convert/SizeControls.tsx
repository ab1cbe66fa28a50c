import type { ReactNode } from "react";

import { Field } from "@/components/ui/Field";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { BOARD_SIDES, MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";
import type { CroppedPicture } from "@/hooks/convert/useCroppedPicture";
import { fitWidth } from "@/lib/conversion/patternSize";
import { formatSize } from "@/lib/formatting";
import type { GridSize } from "@/lib/pattern/grid";

type SizeControlsProps = {
  picture: CroppedPicture;
  size: GridSize;
  onChange: (width: number) => void;
};

export function SizeControls({
  picture: { image, pixelArt },
  size,
  onChange,
}: SizeControlsProps): ReactNode {
  const boardOptions = BOARD_SIDES.map((side) => ({
    value: fitWidth(image, side),
    label: String(side),
  }));
  const options = pixelArt
    ? [
        { value: pixelArt.width, label: "Exact" },
        ...boardOptions.filter(({ value }) => value !== pixelArt.width),
      ]
    : boardOptions;

  return (
    <Field
      title="Fit a pegboard"
      hint={
        pixelArt
          ? `This is ${formatSize(pixelArt)} pixel art. Exact gives one bead a pixel.`
          : undefined
      }
    >
      <SegmentedControl
        label="Fit a pegboard"
        options={options}
        value={size.width}
        onChange={onChange}
      />
      <ListGroup>
        <ListRow
          title="Width"
          subtitle={`${size.height} beads tall`}
          trailing={
            <Stepper
              label="width"
              value={size.width}
              min={MIN_PATTERN_SIDE}
              max={Math.max(size.width, fitWidth(image, MAX_PATTERN_SIDE))}
              onChange={onChange}
            />
          }
        />
      </ListGroup>
    </Field>
  );
}
