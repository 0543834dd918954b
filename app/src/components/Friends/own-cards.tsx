import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useFriendsQuery } from '@/api/queries/friends'
import { Badge, Card, Divider, Icon, IconDisc, Row, YStack } from '@/components/common'
import { AppearOfflineRow } from '@/components/Privacy/appear-offline-row'
import { ArcadeOffer } from '@/components/Privacy/arcade-offer'

function RequestsShortcut(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const incoming = useFriendsQuery((list) => list.incoming).data ?? []
	if (incoming.length === 0) return null
	return (
		<>
			<Divider />
			<Row
				testID='open-requests'
				aria-label={t('friends.requestCount', { count: incoming.length })}
				title={t('friends.requests')}
				subtitle={incoming
					.map(({ player }) => player.displayName)
					.join(t('chat.group.separator'))}
				leading={<IconDisc icon='account-clock-outline' />}
				trailing={
					<>
						<Badge count={incoming.length} />
						<Icon name='chevron-right' tone='muted' />
					</>
				}
				onPress={() => navigation.navigate('FriendRequests')}
			/>
		</>
	)
}

/** Above the list: how friends see you, and whatever waits for your answer. */
export function OwnCards(): ReactElement | null {
	const me = useMe().data
	if (!me) return null
	return (
		<YStack gap='$sm' paddingHorizontal='$lg' paddingTop='$xs'>
			<ArcadeOffer />
			<Card padding='$none' gap='$none'>
				<AppearOfflineRow me={me} />
				<RequestsShortcut />
			</Card>
		</YStack>
	)
}
