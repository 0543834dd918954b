export const chatFramesToServer = [] as const

export const chatFramesToApp = [] as const
