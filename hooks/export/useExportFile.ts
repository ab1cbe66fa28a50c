import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadData, Skia, type SkTypeface } from "@shopify/react-native-skia";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { createChartPdf } from "@/lib/export/createChartPdf";
import { createFileName } from "@/lib/export/createFileName";
import type { PdfOptions } from "@/lib/export/planPdfPages";
import type { Grid } from "@/lib/pattern/grid";
import { renderChartImage, renderTitleImage } from "@/lib/rendering/renderChartImage";
import type { SharedFile } from "@/lib/services/shareSheet";

export type ExportAction = "sharePdf" | "shareImage" | "saveImage";
export type ExportOutcome = "shared" | "saved" | "denied";

async function loadTypeface(): Promise<SkTypeface> {
  const typeface = await loadData(Inter_700Bold, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error("the Inter_700Bold asset is not a valid typeface");
  return typeface;
}

/** `grid` is already mirrored if `options.isMirrored` is set. */
export function useExportFile(
  name: string,
  grid: Grid,
  options: PdfOptions,
): UseMutationResult<ExportOutcome, Error, ExportAction> {
  const { shareSheet, photoLibrary } = useServices();

  async function createPdfFile(typeface: SkTypeface): Promise<SharedFile> {
    const pdf = await createChartPdf(name, grid, options, (text, size) =>
      renderTitleImage(typeface, text, size),
    );
    return { fileName: createFileName(name, "pdf"), mimeType: "application/pdf", chunks: [pdf] };
  }

  function createImageFile(typeface: SkTypeface): SharedFile {
    const png = renderChartImage(typeface, name, grid, options.isMirrored);
    return { fileName: createFileName(name, "png"), mimeType: "image/png", chunks: [png] };
  }

  return useMutation({
    async mutationFn(action) {
      const typeface = await loadTypeface();
      if (action === "saveImage") return photoLibrary.saveImage(createImageFile(typeface));
      await shareSheet.shareFile(
        action === "sharePdf" ? await createPdfFile(typeface) : createImageFile(typeface),
      );
      return "shared";
    },
  });
}
