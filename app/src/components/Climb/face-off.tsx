import type { Climb } from '@rhythm/core/contract/climb'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Avatar, Icon, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

interface SideProps {
	testID: string
	player: PlayerCard
	name: string
	rank: number
	rating: number
}

function Side({ testID, player, name, rank, rating }: SideProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<YStack testID={testID} flex={1} flexBasis={0} alignItems='center' gap='$xs'>
			<Avatar player={player} size='lg' />
			<Text variant='strong' textAlign='center' maxWidth='100%'>
				{name}
			</Text>
			<Text variant='quiet' textAlign='center'>
				{t('rankings.rank', { rank: format.number(rank) })} · {format.rating(rating)}
			</Text>
		</YStack>
	)
}

/** You, and whoever stands where you are going. */
export function FaceOff({ climb: { me, target, reached } }: { climb: Climb }): ReactElement | null {
	const { t } = useTranslation()
	const account = useMe().data
	if (!account || me.rank === null || me.rating === null) return null
	return (
		<XStack alignSelf='stretch' alignItems='flex-start'>
			<Side
				testID='climb-me'
				player={account}
				name={t('climb.you')}
				rank={me.rank}
				rating={me.rating}
			/>
			{target && target.player.id !== account.id && (
				<>
					<YStack paddingTop='$xl'>
						<Icon
							name={reached ? 'check-circle' : 'chevron-triple-right'}
							size='lg'
							tone={reached ? 'success' : 'primary'}
						/>
					</YStack>
					<Side
						testID='climb-target'
						player={target.player}
						name={target.player.displayName}
						rank={target.rank}
						rating={target.rating}
					/>
				</>
			)}
		</XStack>
	)
}
