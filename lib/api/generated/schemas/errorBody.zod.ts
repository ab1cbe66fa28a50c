/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const ErrorBody = zod.object({
  "code": zod.enum(['malformed_request', 'unauthenticated', 'invalid_credentials', 'account_banned', 'follow_not_allowed', 'not_found', 'method_not_allowed', 'report_already_open', 'upload_unavailable', 'payload_too_large', 'invalid_request', 'invalid_image', 'image_too_large', 'own_content', 'provider_not_configured', 'daily_limit_reached', 'rate_limited', 'internal_error', 'service_unavailable']),
  "message": zod.string().describe('For developers, not for display.'),
  "fields": zod.record(zod.string(), zod.array(zod.string())).optional().describe('For `invalid_request`: messages by dotted field path.')
})

export type ErrorBody = zod.input<typeof ErrorBody>;
export type ErrorBodyOutput = zod.output<typeof ErrorBody>;
