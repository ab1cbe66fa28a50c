/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const signInRequestIdTokenRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInRequestNonceRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInRequestAuthorizationCodeRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInRequestDisplayNameMin = 0;
export const signInRequestDisplayNameMax = 60;


export const SignInRequest = zod.object({
  "provider": zod.enum(['apple', 'google', 'oidc']).describe('`oidc` is the messaging app.'),
  "idToken": zod.string().regex(signInRequestIdTokenRegExp),
  "nonce": zod.string().regex(signInRequestNonceRegExp).optional().describe('A random string. The client gives the provider its SHA-256 in lower-case hex, and sends the original here. Required for `apple` and `oidc`, optional for `google`.'),
  "authorizationCode": zod.string().regex(signInRequestAuthorizationCodeRegExp).optional().describe('Required for `apple`, so that account deletion can revoke the token.'),
  "displayName": zod.string().min(signInRequestDisplayNameMin).max(signInRequestDisplayNameMax).optional().describe('Submitted for review if this sign-in creates the account.')
})

export type SignInRequest = zod.input<typeof SignInRequest>;
export type SignInRequestOutput = zod.output<typeof SignInRequest>;
