import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServerInfo } from '@/api/queries/account'
import { Card, FormScreen, QueryState, Text, YStack } from '@/components/common'

const RULES = ['respect', 'fairPlay', 'sharing', 'spam', 'reporting'] as const

function Contact(): ReactElement {
	const { t } = useTranslation()
	const info = useServerInfo()
	if (!info.data) return <QueryState query={info} />
	if (info.data.contact === null)
		return <Text color='$muted'>{t('settings.rules.noContact')}</Text>
	return (
		<YStack gap='$xs'>
			<Text testID='operator-contact' variant='strong' color='$primary' userSelect='text'>
				{info.data.contact}
			</Text>
			<Text variant='quiet'>{t('settings.rules.contactHint')}</Text>
		</YStack>
	)
}

export function RulesScreen(): ReactElement {
	const { t } = useTranslation()
	return (
		<FormScreen testID='community-rules'>
			{RULES.map((rule) => (
				<YStack key={rule} gap='$xxs'>
					<Text variant='strong' role='heading' aria-level={2}>
						{t(`settings.rules.${rule}`)}
					</Text>
					<Text color='$muted'>{t(`settings.rules.${rule}Text`)}</Text>
				</YStack>
			))}
			<Card>
				<Text variant='title' role='heading' aria-level={2}>
					{t('settings.rules.contact')}
				</Text>
				<Contact />
			</Card>
		</FormScreen>
	)
}
