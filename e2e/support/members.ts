import { randomUUID } from "node:crypto";

import type { APIRequestContext } from "@playwright/test";
import sharp from "sharp";

import {
  PostDetail,
  Session,
  UploadedImage,
  type NewPost,
  type NewReport,
} from "@/lib/api/generated/schemas";

import { API_URL } from "./apiServer";

export interface TestMember {
  id: string;
  /** Signs in as this member again, with the provider `google`. */
  idToken: string;
  token: string;
}

const SAMPLE_PATTERN = { width: 5, height: 5, codes: Array<string>(25).fill("A4") };

function buildRequestOptions(member: TestMember) {
  return { headers: { Authorization: `Bearer ${member.token}` }, failOnStatusCode: true };
}

/** Creates a new member. A `displayName` is submitted for review, as at a real first sign-in. */
export async function createMember(request: APIRequestContext, displayName?: string) {
  const idToken = `test-login:${randomUUID()}`;
  const response = await request.post(`${API_URL}/auth/session`, {
    data: { provider: "google", idToken, displayName },
    failOnStatusCode: true,
  });
  const { token, account } = Session.parse(await response.json());
  return { id: account.id, idToken, token } satisfies TestMember;
}

/** Publishes a pattern, which is then pending. */
export async function publishPattern(
  request: APIRequestContext,
  author: TestMember,
  post: Pick<NewPost, "title"> & Partial<NewPost>,
) {
  const buffer = await sharp({
    create: { width: 400, height: 400, channels: 3, background: "#fbed56" },
  })
    .png()
    .toBuffer();
  const upload = await request.post(`${API_URL}/media`, {
    ...buildRequestOptions(author),
    multipart: { image: { name: "pattern.png", mimeType: "image/png", buffer } },
  });
  const response = await request.post(`${API_URL}/posts`, {
    ...buildRequestOptions(author),
    data: {
      idempotencyKey: randomUUID(),
      kind: "pattern",
      category: "pets",
      imageKey: UploadedImage.parse(await upload.json()).imageKey,
      patternData: SAMPLE_PATTERN,
      ...post,
    } satisfies NewPost,
  });
  return PostDetail.parse(await response.json());
}

export async function fileReport(
  request: APIRequestContext,
  reporter: TestMember,
  report: NewReport,
) {
  await request.post(`${API_URL}/reports`, { ...buildRequestOptions(reporter), data: report });
}
