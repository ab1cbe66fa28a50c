/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */

export * from './account.zod.ts';
export * from './accountCounts.zod.ts';
export * from './artist.zod.ts';
export * from './artistPage.zod.ts';
export * from './artistSummary.zod.ts';
export * from './blockedUserPage.zod.ts';
export * from './defaultErrorResponse.zod.ts';
export * from './errorBody.zod.ts';
export * from './fileReportBody.zod.ts';
export * from './health.zod.ts';
export * from './imageUpload.zod.ts';
export * from './listArtistPostsParams.zod.ts';
export * from './listBlockedUsersParams.zod.ts';
export * from './listFollowedArtistsParams.zod.ts';
export * from './listOwnPostsParams.zod.ts';
export * from './listPostsParams.zod.ts';
export * from './listSavedPostsParams.zod.ts';
export * from './newPost.zod.ts';
export * from './newReport.zod.ts';
export * from './paginationMetadata.zod.ts';
export * from './patternData.zod.ts';
export * from './postDecidedEvent.zod.ts';
export * from './postDetail.zod.ts';
export * from './postPage.zod.ts';
export * from './postSummary.zod.ts';
export * from './profileChange.zod.ts';
export * from './profileUpdate.zod.ts';
export * from './publishPostBody.zod.ts';
export * from './recordEventBody.zod.ts';
export * from './report.zod.ts';
export * from './session.zod.ts';
export * from './signInBody.zod.ts';
export * from './signInRequest.zod.ts';
export * from './unprocessableEntityResponse.zod.ts';
export * from './updateAccountBody.zod.ts';
export * from './uploadImageBody.zod.ts';
export * from './uploadedImage.zod.ts';
export * from './usageEvent.zod.ts';
