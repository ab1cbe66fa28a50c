import { MAX_DAILY_POSTS } from "./limits";

export const SAVE_FAILED_MESSAGE =
  "Couldn't save. Your phone may be out of storage: free some space and try again.";

export const SHARE_FAILED_MESSAGE =
  "Couldn't share the file. Your phone may be out of storage: free some space and try again.";

export const OFFLINE_MESSAGE = "You're offline";

export const DAILY_LIMIT_MESSAGE = `You've reached the limit of ${MAX_DAILY_POSTS} posts a day. Try again tomorrow.`;
