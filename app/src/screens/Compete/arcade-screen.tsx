import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcade } from '@/api/queries/arcades'
import { BoardList } from '@/components/Arcades/board-list'
import { EventList } from '@/components/Arcades/event-list'
import { MachineList } from '@/components/Arcades/machine-list'
import { Flag, QueryState, Text, TopTabs, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

const TABS = ['machines', 'boards', 'events'] as const

export function ArcadeScreen({ route }: StaticScreenProps<{ arcadeId: string }>): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const [tab, setTab] = useState<(typeof TABS)[number]>('machines')
	const query = useArcade(route.params.arcadeId)
	if (!query.data) return <QueryState query={query} />
	const { id, name, country, region } = query.data
	const tabs = TABS.map((value) => ({ value, label: t(`compete.arcades.tabs.${value}`) }))
	return (
		<YStack testID='arcade' flex={1}>
			<YStack gap='$xs' paddingHorizontal='$lg' paddingTop='$sm' paddingBottom='$md'>
				<Text variant='heading' role='heading' aria-level={2} numberOfLines={3}>
					{name}
				</Text>
				<XStack gap='$xs'>
					<Flag country={country} />
					<Text variant='quiet' flexShrink={1}>
						{format.place(country, region)}
					</Text>
				</XStack>
			</YStack>
			<TopTabs testID='arcade-tab' tabs={tabs} value={tab} onChange={setTab} />
			{tab === 'machines' && <MachineList query={query} />}
			{tab === 'boards' && <BoardList arcadeId={id} />}
			{tab === 'events' && <EventList query={query} />}
		</YStack>
	)
}
