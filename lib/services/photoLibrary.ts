import { Asset, requestPermissionsAsync } from "expo-media-library";

import { writeOutgoingFile, type SharedFile } from "./shareSheet";

export type PhotoLibrary = { saveImage(file: SharedFile): Promise<"saved" | "denied"> };

export const devicePhotoLibrary: PhotoLibrary = {
  async saveImage(file) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return "denied";
    await Asset.create(await writeOutgoingFile(file));
    return "saved";
  },
};
