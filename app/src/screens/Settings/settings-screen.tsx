import type { ReactElement } from 'react'
import { FormScreen, YStack } from '@/components/common'
import { PrivacyCards } from '@/components/Privacy/privacy-cards'
import { AccountCards } from '@/components/Settings/account-cards'
import { ServerCard } from '@/components/Settings/server-card'
import { SignOutCard } from '@/components/Settings/sign-out-card'
import { ThemeCard } from '@/components/Settings/theme-card'

export function SettingsScreen(): ReactElement {
	return (
		<FormScreen testID='settings'>
			<YStack gap='$sm'>
				<AccountCards />
			</YStack>
			<PrivacyCards />
			<YStack gap='$sm'>
				<ThemeCard />
				<ServerCard />
			</YStack>
			<YStack gap='$sm'>
				<SignOutCard />
			</YStack>
		</FormScreen>
	)
}
