export const friendFramesToServer = [] as const

export const friendFramesToApp = [] as const
