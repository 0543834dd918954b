import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcade } from '@/api/queries/arcades'
import { ArcadeHead } from '@/components/Arcades/arcade-head'
import { BoardList } from '@/components/Arcades/board-list'
import { EventList } from '@/components/Arcades/event-list'
import { MachineList } from '@/components/Arcades/machine-list'
import { QueryState, TabPages, YStack } from '@/components/common'
import { FriendsAtArcade } from '@/components/Friends/friends-at-arcade'

const TABS = ['machines', 'boards', 'events'] as const

export function ArcadeScreen({ route }: StaticScreenProps<{ arcadeId: string }>): ReactElement {
	const { t } = useTranslation()
	const query = useArcade(route.params.arcadeId)
	if (!query.data) return <QueryState query={query} />
	const { id } = query.data
	const pages = {
		machines: <MachineList query={query} />,
		boards: <BoardList arcadeId={id} />,
		events: <EventList query={query} />,
	}
	const tabs = TABS.map((value) => ({
		value,
		label: t(`compete.arcades.tabs.${value}`),
		page: pages[value],
	}))
	return (
		<YStack testID='arcade' flex={1}>
			<ArcadeHead arcade={query.data} />
			<FriendsAtArcade arcadeId={id} />
			<TabPages testID='arcade-tab' tabs={tabs} />
		</YStack>
	)
}
