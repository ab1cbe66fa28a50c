import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackScreen } from "@/components/ui/StackScreen";
import { Text } from "@/components/ui/Text";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useExportFile } from "@/hooks/export/useExportFile";
import { layOutChartImage } from "@/lib/export/chartImageLayout";
import { layOutPdf } from "@/lib/export/layOutPdf";
import { createDefaultPdfOptions } from "@/lib/export/planPdfPages";
import { formatCount, formatSize } from "@/lib/formatting";
import type { Pattern } from "@/lib/pattern/pattern";
import { mirrorLeftRight } from "@/lib/pattern/transformGrid";

import { ExportActions } from "./ExportActions";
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
  const exporting = useExportFile(pattern.name, grid, options);

  const [contents, size] = isPdf
    ? [
        "An overview with the colors, then numbered pages for each board.",
        `PDF · ${formatCount(layOutPdf(grid, options).length, "page")}`,
      ]
    : [
        "One chart with codes, rulers and bead counts. Peglight can scan it back.",
        `PNG · ${formatSize(layOutChartImage(grid, isMirrored))} px`,
      ];

  return (
    <StackScreen title="Export" footer={<ExportActions format={format} exporting={exporting} />}>
      <ScrollBody>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <Card className={`gap-3.5 p-3 ${isPdf ? "flex-row items-center" : ""}`}>
          {/* The PDF's controls need the room that a large preview takes. */}
          <View
            className={`aspect-square overflow-hidden rounded-tile ${isPdf ? "w-28" : "w-full"}`}
          >
            <PatternPreview key={format} grid={grid} accessibilityLabel="Preview of the pattern" />
          </View>
          <View className="shrink gap-1">
            <Text variant="headline" numberOfLines={2}>
              {pattern.name}
            </Text>
            <Text variant="captionStrong" color="accent" isTabular>
              {size}
            </Text>
            <Text variant="caption" color="muted">
              {contents}
            </Text>
          </View>
        </Card>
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
