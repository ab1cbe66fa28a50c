import type { PhotoSource, PickResult } from "@/lib/services/photoSource";

import { SAMPLE_CHART_PATHS } from "../sampleCharts";
import { readPhotoAccess, writePhotoAccess } from "./browserPhotoAccess";

function openFileDialog(): Promise<PickResult> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  return new Promise((resolve) => {
    input.oncancel = () => resolve({ status: "canceled" });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { status: "picked", uri: URL.createObjectURL(file) } : { status: "canceled" });
    };
    input.click();
  });
}

/** Camera and Library both open a file dialog, and the recent photos are the sample charts. */
export const browserPhotoSource: PhotoSource = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: "camera" });
    return state === "denied" ? { status: "denied" } : openFileDialog();
  },
  choosePhoto: openFileDialog,
  recoverPickedPhoto: async () => null,
  async listRecentPhotos() {
    const access = readPhotoAccess();
    const paths = access === "granted" ? SAMPLE_CHART_PATHS : [];
    return { access, uris: paths.map((path) => `${location.origin}/${path}`) };
  },
  requestRecentPhotosAccess: async () => writePhotoAccess("granted"),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
