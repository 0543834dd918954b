/** Babel writes these into the phone's bundle. A phone has no environment at run time. */
declare const process: { env: { SERVER_URL?: string; SENTRY_DSN?: string } }
