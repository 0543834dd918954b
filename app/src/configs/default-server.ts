/** Set when the bundle is built. Without it, Welcome asks for an address. */
export const DEFAULT_SERVER = process.env.SERVER_URL ?? ''
