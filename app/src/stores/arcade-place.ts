import { createAccountStore } from './account-store'

interface ArcadePlace {
	country: string | undefined
	region: string | undefined
}

export const EVERYWHERE: ArcadePlace = { country: undefined, region: undefined }

export const useArcadePlace = createAccountStore('arcade-place', EVERYWHERE)
