import { useState } from "react";

import { UPLOAD_TIMEOUT_MS } from "@/constants/limits";
import { useServices } from "@/context/ServicesProvider";
import { useCommunity } from "@/context/SessionProvider";
import { uploadImage } from "@/lib/api/generated/endpoints";

type ImageUpload = {
  /** Resolves with the image's key. */
  uploadBytes(bytes: Uint8Array): Promise<string>;
  /** Of the latest upload, from 0 to 1. */
  uploadedFraction: number;
};

export function useImageUpload(): ImageUpload {
  const { client } = useCommunity();
  const { createUploadFile } = useServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  return {
    uploadedFraction,
    async uploadBytes(bytes) {
      setUploadedFraction(0);
      const { part, release } = await createUploadFile(bytes);
      const { imageKey } = await uploadImage(
        { image: part },
        {
          client,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => setUploadedFraction(progress),
        },
      ).finally(release);
      return imageKey;
    },
  };
}
