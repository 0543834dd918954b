import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { LanguageTag } from '@/locales/languages'
import { deviceStorage } from '@/services/storage'

export type LanguageChoice = 'system' | LanguageTag

/** Belongs to the phone, so it outlasts a sign-out. */
export const useLanguageChoice = create<{ choice: LanguageChoice }>()(
	persist((): { choice: LanguageChoice } => ({ choice: 'system' }), {
		name: 'language',
		storage: createJSONStorage(() => deviceStorage),
	}),
)
