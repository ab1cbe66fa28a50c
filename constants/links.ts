/** Register this address with the OpenID Connect provider. */
export const OIDC_REDIRECT_URI = "peglight://oidc/callback";
