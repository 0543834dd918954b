import { COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Comparison } from '@/api/queries/players'
import { Avatar, Card, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

/** Each player keeps one colour and one side, from the head down through every row. */
export const SIDE_TONES = { me: '$primary', them: '$warning' } as const

interface SideProps {
	side: keyof typeof SIDE_TONES
	comparison: Comparison
	online?: boolean
}

function Side({ side, comparison, online }: SideProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { player, rating } = comparison[side]
	return (
		<YStack testID={`compare-${side}`} flex={1} flexBasis={0} alignItems='center'>
			<Avatar player={player} size='md' online={online} />
			<YStack flexGrow={1} justifyContent='center' maxWidth='100%' paddingVertical='$xs'>
				<Text variant='strong' textAlign='center'>
					{side === 'me' ? t('players.compare.you') : player.displayName}
				</Text>
			</YStack>
			<Text variant='heading' color={SIDE_TONES[side]}>
				{rating === null ? t('players.compare.unranked') : format.rating(rating)}
			</Text>
			<Text variant='caption'>{t('players.compare.rating')}</Text>
		</YStack>
	)
}

function Tally({
	comparison: { me, them, sharedCharts },
}: Pick<SideProps, 'comparison'>): ReactElement {
	const { t } = useTranslation()
	const tally = { mine: me.leads, theirs: them.leads, name: them.player.displayName }
	const leader = me.leads > them.leads ? 'youLead' : 'theyLead'
	return (
		<YStack gap='$sm'>
			<XStack
				aria-hidden
				height='$bar'
				borderRadius='$full'
				overflow='hidden'
				backgroundColor='$borderColor'
			>
				<YStack flexGrow={me.leads} height='100%' backgroundColor={SIDE_TONES.me} />
				<YStack flexGrow={sharedCharts - me.leads - them.leads} />
				<YStack flexGrow={them.leads} height='100%' backgroundColor={SIDE_TONES.them} />
			</XStack>
			<YStack>
				<Text testID='compare-tally' variant='title' textAlign='center'>
					{t(`players.compare.${me.leads === them.leads ? 'level' : leader}`, tally)}
				</Text>
				<Text variant='quiet' textAlign='center'>
					{t('players.compare.shared', { count: sharedCharts })}
				</Text>
			</YStack>
		</YStack>
	)
}

export function HeadToHead({ comparison, online }: Omit<SideProps, 'side'>): ReactElement {
	const { t } = useTranslation()
	return (
		<Card marginHorizontal='$lg' marginVertical='$sm' gap='$lg'>
			<XStack alignItems='stretch' gap='$sm'>
				<Side side='me' comparison={comparison} />
				<Side side='them' comparison={comparison} online={online} />
			</XStack>
			{comparison.me.rating !== null && comparison.me.bestCount < COUNTED_BESTS && (
				<Text testID='compare-provisional' variant='caption' textAlign='center'>
					{t('climb.provisional', { done: comparison.me.bestCount, most: COUNTED_BESTS })}
				</Text>
			)}
			{comparison.sharedCharts > 0 && <Tally comparison={comparison} />}
		</Card>
	)
}
