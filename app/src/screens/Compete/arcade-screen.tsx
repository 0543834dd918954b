import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcade } from '@/api/queries/arcades'
import { ArcadeHead } from '@/components/Arcades/arcade-head'
import { BoardList } from '@/components/Arcades/board-list'
import { EventList } from '@/components/Arcades/event-list'
import { MachineList } from '@/components/Arcades/machine-list'
import { QueryState, TopTabs, YStack } from '@/components/common'

const TABS = ['machines', 'boards', 'events'] as const

export function ArcadeScreen({ route }: StaticScreenProps<{ arcadeId: string }>): ReactElement {
	const { t } = useTranslation()
	const [tab, setTab] = useState<(typeof TABS)[number]>('machines')
	const query = useArcade(route.params.arcadeId)
	if (!query.data) return <QueryState query={query} />
	const { id } = query.data
	const tabs = TABS.map((value) => ({ value, label: t(`compete.arcades.tabs.${value}`) }))
	return (
		<YStack testID='arcade' flex={1}>
			<ArcadeHead arcade={query.data} />
			<TopTabs testID='arcade-tab' tabs={tabs} value={tab} onChange={setTab} />
			{tab === 'machines' && <MachineList query={query} />}
			{tab === 'boards' && <BoardList arcadeId={id} />}
			{tab === 'events' && <EventList query={query} />}
		</YStack>
	)
}
