import type { ReactNode } from "react";

import { Field } from "@/components/ui/Field";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { BOARD_SIDES } from "@/constants/limits";
import { MINI_PITCH_MM, STANDARD_PITCH_MM, type PdfOptions } from "@/lib/export/planPdfPages";

const PAPER_OPTIONS = [
  { value: "a4", label: "A4" },
  { value: "letter", label: "Letter" },
] as const;

const BOARD_OPTIONS = BOARD_SIDES.map((side) => ({ value: side as number, label: String(side) }));

const SCALE_OPTIONS = [
  { value: undefined, label: "Fit page" },
  { value: STANDARD_PITCH_MM, label: "5 mm" },
  { value: MINI_PITCH_MM.initial, label: "Mini" },
];

type PdfControlsProps = { options: PdfOptions; onChange: (changes: Partial<PdfOptions>) => void };

export function PdfControls({
  options: { paper, boardSide, pitchMm },
  onChange,
}: PdfControlsProps): ReactNode {
  const isMini = pitchMm !== undefined && pitchMm !== STANDARD_PITCH_MM;
  return (
    <>
      <Field
        title="Print size"
        hint={
          pitchMm === undefined
            ? "Choose 5 mm or Mini for a true-size sheet that goes under a clear pegboard."
            : "True size, to go under a clear pegboard. Print at 100%, then check the ruler on the page."
        }
      >
        <SegmentedControl
          label="Print size"
          options={SCALE_OPTIONS}
          value={isMini ? MINI_PITCH_MM.initial : pitchMm}
          onChange={(value) => onChange({ pitchMm: value })}
        />
        {isMini && (
          <ListGroup>
            <ListRow
              title="Peg spacing"
              subtitle="In millimeters"
              trailing={
                <Stepper
                  label="peg spacing"
                  value={pitchMm}
                  min={MINI_PITCH_MM.min}
                  max={MINI_PITCH_MM.max}
                  step={0.01}
                  formatValue={(value) => value.toFixed(2)}
                  onChange={(value) => onChange({ pitchMm: Number(value.toFixed(2)) })}
                />
              }
            />
          </ListGroup>
        )}
      </Field>
      <Field title="Pegs across your board">
        <SegmentedControl
          label="Pegs across your board"
          options={BOARD_OPTIONS}
          value={boardSide}
          onChange={(value) => onChange({ boardSide: value })}
        />
      </Field>
      <Field title="Paper">
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={paper}
          onChange={(value) => onChange({ paper: value })}
        />
      </Field>
    </>
  );
}
