import { useNavigation } from '@react-navigation/native'
import type { ListedArcade } from '@rhythm/core/contract/arcades'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useArcades } from '@/api/queries/arcades'
import { Flag, IconDisc, QueryList, Row, SearchField, Text, YStack } from '@/components/common'
import { useDebounced } from '@/hooks/use-debounced'
import { useFormat } from '@/locales/format'
import { useArcadePlace } from '@/stores/arcade-place'
import { PlaceFilter } from './place-filter'

const LONGEST_NAME = 100

function ArcadeRow({ arcade }: { arcade: ListedArcade }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const machines = t('compete.arcades.machineCount', { count: arcade.machineCount })
	return (
		<Row
			wrap
			testID='arcade-row'
			leading={<IconDisc icon='storefront-outline' />}
			title={arcade.name}
			titleSuffix={<Flag country={arcade.country} />}
			subtitle={format.place(arcade.country, arcade.region)}
			trailing={<Text variant='caption'>{machines}</Text>}
			onPress={() => navigation.navigate('Arcade', { arcadeId: arcade.id })}
		/>
	)
}

export function ArcadeList(): ReactElement {
	const { t } = useTranslation()
	const [name, setName] = useState('')
	const search = useDebounced(name.trim()) || undefined
	const { country, region } = useArcadePlace()
	const query = useArcades({ search, country, region })
	const reason = (search ?? country) ? 'noMatches' : 'empty'
	return (
		<>
			<YStack paddingHorizontal='$lg' paddingTop='$md'>
				<SearchField
					testID='arcade-search'
					label={t('compete.arcades.search')}
					maxLength={LONGEST_NAME}
					value={name}
					onChangeText={setName}
				/>
			</YStack>
			<PlaceFilter />
			<QueryList
				testID='arcade-list'
				query={query}
				rows={query.data}
				keyExtractor={({ id }) => id}
				renderRow={(arcade) => <ArcadeRow arcade={arcade} />}
				empty={{
					icon: 'storefront-outline',
					title: t(`compete.arcades.${reason}`),
					hint: t(`compete.arcades.${reason}Hint`),
				}}
			/>
		</>
	)
}
