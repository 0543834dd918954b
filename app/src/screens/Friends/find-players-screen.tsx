import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlayerSearch } from '@/api/queries/players'
import { FormScreen, QueryList, SearchField, YStack } from '@/components/common'
import { FriendCode } from '@/components/FriendCode/friend-code'
import { FriendCodeButtons } from '@/components/FriendCode/friend-code-buttons'
import { FoundRow } from '@/components/Friends/found-row'
import { useDebounced } from '@/hooks/use-debounced'

type FindPlayersProps = StaticScreenProps<{ name: string } | undefined>

export function FindPlayersScreen({ route }: FindPlayersProps): ReactElement {
	const { t } = useTranslation()
	const [name, setName] = useState(route.params?.name ?? '')
	const search = useDebounced(name.trim())
	const query = usePlayerSearch(search)
	return (
		<>
			<YStack paddingHorizontal='$lg' paddingVertical='$xs'>
				<SearchField
					testID='player-search'
					label={t('friends.find.field')}
					value={name}
					onChangeText={setName}
				/>
			</YStack>
			{search === '' ? (
				<FormScreen testID='find-players'>
					<FriendCode />
					<FriendCodeButtons codeShown />
				</FormScreen>
			) : (
				<QueryList
					testID='found-players'
					query={query}
					rows={query.isPaused && query.isPlaceholderData ? undefined : query.data}
					keyExtractor={(player) => player.id}
					renderRow={(player) => <FoundRow player={player} />}
					empty={{
						icon: 'magnify',
						title: t('friends.find.none'),
						hint: t('common.noMatchesHint'),
					}}
				/>
			)}
		</>
	)
}
