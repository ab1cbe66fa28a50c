import type { RecentPhotos } from "@/lib/services/photoSource";

type PhotoAccess = RecentPhotos["access"];

/** A `localStorage` entry with this key stands for the photo permission. Playwright sets it. */
export const PHOTO_ACCESS_STORAGE_KEY = "peglight.dev.photoAccess";

export function readPhotoAccess(): PhotoAccess {
  return (localStorage.getItem(PHOTO_ACCESS_STORAGE_KEY) as PhotoAccess | null) ?? "granted";
}

export function writePhotoAccess(access: PhotoAccess): void {
  localStorage.setItem(PHOTO_ACCESS_STORAGE_KEY, access);
}
