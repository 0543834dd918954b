export const feedFramesToServer = [] as const

export const feedFramesToApp = [] as const
