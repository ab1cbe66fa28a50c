/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const signInBodyIdTokenRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInBodyNonceRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInBodyAuthorizationCodeRegExp = new RegExp('^[ -~]{1,8192}$');
export const signInBodyDisplayNameMin = 0;
export const signInBodyDisplayNameMax = 60;


export const SignInBody = zod.object({
  "provider": zod.enum(['apple', 'google', 'oidc']).describe('`oidc` is the messaging app.'),
  "idToken": zod.string().regex(signInBodyIdTokenRegExp),
  "nonce": zod.string().regex(signInBodyNonceRegExp).optional().describe('A random string. The client gives the provider its SHA-256 in lower-case hex, and sends the original here. Required for `apple` and `oidc`, optional for `google`.'),
  "authorizationCode": zod.string().regex(signInBodyAuthorizationCodeRegExp).optional().describe('Required for `apple`, so that account deletion can revoke the token.'),
  "displayName": zod.string().min(signInBodyDisplayNameMin).max(signInBodyDisplayNameMax).optional().describe('Submitted for review if this sign-in creates the account.')
})

export type SignInBody = zod.input<typeof SignInBody>;
export type SignInBodyOutput = zod.output<typeof SignInBody>;
