import { useMemo, useState, type ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackScreen } from "@/components/ui/StackScreen";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useExportFile } from "@/hooks/export/useExportFile";
import { layOutChartImage } from "@/lib/export/chartImageLayout";
import { layOutPdf } from "@/lib/export/layOutPdf";
import { createDefaultPdfOptions } from "@/lib/export/planPdfPages";
import { formatCount, formatSize } from "@/lib/formatting";
import type { Pattern } from "@/lib/pattern/pattern";
import { mirrorLeftRight } from "@/lib/pattern/transformGrid";

import { ExportActions } from "./ExportActions";
import { ExportSummary } from "./ExportSummary";
import { PdfControls } from "./PdfControls";

const FORMAT_OPTIONS = [
  { value: "image", label: "Image" },
  { value: "pdf", label: "PDF to print" },
] as const;

export function ExportScreen({ pattern }: { pattern: Pattern }): ReactNode {
  const [format, setFormat] = useState<"image" | "pdf">("image");
  const [options, setOptions] = useState(() => createDefaultPdfOptions(pattern));
  const isPdf = format === "pdf";
  const { isMirrored } = options;
  const grid = useMemo(
    () => (isMirrored ? mirrorLeftRight(pattern) : pattern),
    [pattern, isMirrored],
  );
  const exporter = useExportFile(pattern.name, grid, options);

  const [description, caption] = isPdf
    ? [
        "An overview with the colors, then numbered pages for each board.",
        `PDF · ${formatCount(layOutPdf(grid, options).length, "page")}`,
      ]
    : [
        "One chart with codes, rulers and bead counts. Peglight can scan it back.",
        `PNG · ${formatSize(layOutChartImage(grid, isMirrored))} px`,
      ];

  return (
    <StackScreen title="Export" footer={<ExportActions format={format} exporter={exporter} />}>
      <ScrollBody>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <ExportSummary
          name={pattern.name}
          grid={grid}
          caption={caption}
          description={description}
          isCompact={isPdf}
        />
        {isPdf && (
          <PdfControls
            options={options}
            onChange={(changes) => setOptions({ ...options, ...changes })}
          />
        )}
        <ListGroup>
          <ToggleRow
            icon="swap"
            title="Mirror"
            subtitle="For ironing from the back"
            isOn={isMirrored}
            onChange={(isOn) => setOptions({ ...options, isMirrored: isOn })}
          />
        </ListGroup>
      </ScrollBody>
    </StackScreen>
  );
}
