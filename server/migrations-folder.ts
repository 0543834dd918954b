import { fileURLToPath } from 'node:url'

// This file sits beside the folder both here and in the bundle.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('./migrations', import.meta.url))
