import Constants from "expo-constants";
import { File, Paths } from "expo-file-system";

import type { PhotoSource } from "@/lib/services/photoSource";

import { SAMPLE_CHART_PATHS } from "../sampleCharts";

async function downloadSample(path: string): Promise<string> {
  const file = new File(Paths.cache, path.replaceAll("/", "-"));
  if (!file.exists) {
    await File.downloadFileAsync(`http://${Constants.expoConfig?.hostUri}/${path}`, file);
  }
  return file.uri;
}

/** Puts the sample charts, fetched from Metro, before the phone's own recent photos. */
export function addSampleCharts(photoSource: PhotoSource): PhotoSource {
  return {
    ...photoSource,
    async listRecentPhotos() {
      const sampleUris = await Promise.all(SAMPLE_CHART_PATHS.map(downloadSample));
      const { access, uris } = await photoSource.listRecentPhotos();
      return { access, uris: [...sampleUris, ...uris] };
    },
  };
}
