import type { ReactElement } from 'react'
import { FormScreen, YStack } from '@/components/common'
import { PrivacyCards } from '@/components/Privacy/privacy-cards'
import { AccountCards } from '@/components/Settings/account-cards'
import { CommunityCards } from '@/components/Settings/community-cards'
import { DeleteAccountCard } from '@/components/Settings/delete-account-card'
import { HiddenNameNotice } from '@/components/Settings/hidden-name-notice'
import { LanguageCard } from '@/components/Settings/language-card'
import { ServerCard } from '@/components/Settings/server-card'
import { SignOutCard } from '@/components/Settings/sign-out-card'
import { ThemeCard } from '@/components/Settings/theme-card'

export function SettingsScreen(): ReactElement {
	return (
		<FormScreen testID='settings'>
			<YStack gap='$sm'>
				<HiddenNameNotice />
				<AccountCards />
			</YStack>
			<PrivacyCards />
			<YStack gap='$sm'>
				<LanguageCard />
				<ThemeCard />
				<ServerCard />
			</YStack>
			<CommunityCards />
			<YStack gap='$sm'>
				<SignOutCard />
				<DeleteAccountCard />
			</YStack>
		</FormScreen>
	)
}
