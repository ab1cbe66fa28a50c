export const SAVE_FAILED_MESSAGE =
  "Couldn't save. Your phone may be out of storage: free some space and try again.";

export const SHARE_FAILED_MESSAGE =
  "Couldn't share the file. Your phone may be out of storage: free some space and try again.";
