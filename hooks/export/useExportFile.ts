import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadData, Skia, type SkTypeface } from "@shopify/react-native-skia";

import { useServices } from "@/context/ServicesProvider";
import { useShowToast } from "@/context/ToastProvider";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { createChartPdf } from "@/lib/export/createChartPdf";
import { createFileName } from "@/lib/export/createFileName";
import type { PdfOptions } from "@/lib/export/planPdfPages";
import type { Grid } from "@/lib/pattern/grid";
import { renderChartImage, renderTitleImage } from "@/lib/rendering/renderChartImage";
import type { SharedFile } from "@/lib/services/shareSheet";

export type ExportAction = "sharePdf" | "shareImage" | "saveImage";

export type FileExporter = {
  exportFile: (action: ExportAction) => void;
  pendingAction?: ExportAction;
  /** The last action, if it failed or lacked the Photos permission. */
  problem?: { action: ExportAction; reason: "failed" | "denied" };
};

async function loadTypeface(): Promise<SkTypeface> {
  const typeface = await loadData(Inter_700Bold, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error("the Inter_700Bold asset is not a valid typeface");
  return typeface;
}

/** `grid` is already mirrored if `options.isMirrored` is set. */
export function useExportFile(name: string, grid: Grid, options: PdfOptions): FileExporter {
  const { shareSheet, photoLibrary } = useServices();
  const showToast = useShowToast();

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

  async function createFile(action: ExportAction): Promise<SharedFile> {
    const typeface = await loadTypeface();
    try {
      return action === "sharePdf" ? await createPdfFile(typeface) : createImageFile(typeface);
    } finally {
      typeface.dispose();
    }
  }

  const { mutate, variables, isPending, isError, data } = useExclusiveMutation({
    async mutationFn(action: ExportAction) {
      const file = await createFile(action);
      return action === "saveImage" ? photoLibrary.saveImage(file) : shareSheet.shareFile(file);
    },
    onSuccess: (outcome) => outcome === "saved" && showToast({ message: "Saved to Photos" }),
  });

  const hasProblem = isError || data === "denied";
  return {
    exportFile: mutate,
    pendingAction: isPending ? variables : undefined,
    problem: hasProblem ? { action: variables, reason: isError ? "failed" : "denied" } : undefined,
  };
}
