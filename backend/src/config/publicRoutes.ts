// The only routes that answer without a bearer token.
export const PUBLIC_ROUTES: ReadonlySet<string> = new Set([
  '/health',
  '/auth/authorize',
  '/auth/token',
  '/auth/revoke',
  '/privacy',
  // Carries its own signature.
  '/media/:file',
  '/page-assets/*',
  // The website's files.
  '/*',
]);
