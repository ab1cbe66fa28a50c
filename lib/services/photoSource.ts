import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import {
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
  type PermissionResponse,
} from "expo-media-library";

export type PickResult = { status: "picked"; uri: string } | { status: "canceled" | "denied" };

export type RecentPhotos = {
  /** "denied" means that only Settings can grant access. */
  access: "granted" | "requestable" | "denied";
  /** Newest first. */
  uris: string[];
};

export type PhotoSource = {
  /** Asks for the camera permission first. */
  takePhoto(): Promise<PickResult>;
  /** Opens the system's picker, which needs no permission. */
  choosePhoto(): Promise<PickResult>;
  /**
   * Android may kill the app while the camera or the picker is open. After the restart, this
   * resolves once with the uri of the photo that was picked, and otherwise with null.
   */
  recoverPickedPhoto(): Promise<string | null>;
  /** Never prompts. */
  listRecentPhotos(): Promise<RecentPhotos>;
  requestRecentPhotosAccess(): Promise<void>;
  /** Deletes a file that expo-image-manipulator wrote to the cache. */
  deleteTemporaryFile(uri: string): void;
};

const RECENT_PHOTO_COUNT = 12;

/** The original file: compressing it again would blur small labels and drop transparency. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

function toPickResult(result: ImagePickerResult): PickResult {
  return result.canceled ? { status: "canceled" } : { status: "picked", uri: result.assets[0].uri };
}

function getAccess({ granted, canAskAgain }: PermissionResponse): RecentPhotos["access"] {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "denied";
}

export const devicePhotoSource: PhotoSource = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickResult(await launchCameraAsync(PICKER_OPTIONS)) : { status: "denied" };
  },
  choosePhoto: async () => toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
  async recoverPickedPhoto() {
    const result = await getPendingResultAsync();
    return result && "assets" in result && !result.canceled ? result.assets[0].uri : null;
  },
  async listRecentPhotos() {
    const access = getAccess(await getPermissionsAsync(false, ["photo"]));
    if (access !== "granted") return { access, uris: [] };
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .limit(RECENT_PHOTO_COUNT)
      .exeForMetadata();
    // An id is a `ph://` or `content://` address, which expo-image and the manipulator both load.
    return { access, uris: assets.map(({ id }) => id) };
  },
  async requestRecentPhotosAccess() {
    await requestPermissionsAsync(false, ["photo"]);
  },
  deleteTemporaryFile: (uri) => new File(uri).delete(),
};
