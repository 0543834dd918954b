import { readServerAddress } from '@/utils/server-address'

/** Set when the bundle is built. Without a usable one, Welcome asks for an address. */
export const DEFAULT_SERVER = readServerAddress(process.env.SERVER_URL ?? '').origin ?? ''
