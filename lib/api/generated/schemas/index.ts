/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */

export * from './account.zod';
export * from './accountCounts.zod';
export * from './artist.zod';
export * from './artistPage.zod';
export * from './artistSummary.zod';
export * from './blockedUserPage.zod';
export * from './defaultErrorResponse.zod';
export * from './errorBody.zod';
export * from './fileReportBody.zod';
export * from './health.zod';
export * from './imageUpload.zod';
export * from './listArtistPostsParams.zod';
export * from './listBlockedUsersParams.zod';
export * from './listFollowedArtistsParams.zod';
export * from './listOwnPostsParams.zod';
export * from './listPostsParams.zod';
export * from './listSavedPostsParams.zod';
export * from './newPost.zod';
export * from './newReport.zod';
export * from './paginationMetadata.zod';
export * from './patternData.zod';
export * from './postDecidedEvent.zod';
export * from './postDetail.zod';
export * from './postPage.zod';
export * from './postSummary.zod';
export * from './profileChange.zod';
export * from './profileUpdate.zod';
export * from './publishPostBody.zod';
export * from './recordEventBody.zod';
export * from './report.zod';
export * from './session.zod';
export * from './signInBody.zod';
export * from './signInRequest.zod';
export * from './unprocessableEntityResponse.zod';
export * from './updateAccountBody.zod';
export * from './uploadImageBody.zod';
export * from './uploadedImage.zod';
export * from './usageEvent.zod';
