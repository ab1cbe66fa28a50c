import { z } from "zod";

import type { ApiClient } from "@/lib/api/apiClient";
import { getGetPostUrl } from "@/lib/api/generated/endpoints";
import { PatternData, PostDetail } from "@/lib/api/generated/schemas";
import { sendRequest } from "@/lib/api/sendRequest";

import { convertPatternDataToGrid } from "./patternData";
import type { FullPost } from "./posts";

/** Leaves the 40,000 codes of a large pattern to the conversion, which validates them faster. */
const responseSchema = PostDetail.extend({
  patternData: PatternData.extend({ codes: z.custom<unknown[]>(Array.isArray) }).nullable(),
});

/** `id` may come from a link, and the generated client does not escape path parameters. */
export async function fetchPost(
  id: string,
  options: { client: ApiClient; signal?: AbortSignal },
): Promise<FullPost> {
  const { patternData, ...post } = await sendRequest<z.infer<typeof responseSchema>>(
    getGetPostUrl(encodeURIComponent(id)),
    { ...options, method: "GET", schema: responseSchema },
  );
  return { ...post, grid: patternData && convertPatternDataToGrid(patternData) };
}
