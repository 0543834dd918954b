export const rankingFramesToApp = [] as const
