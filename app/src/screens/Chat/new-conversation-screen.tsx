import { StackActions, useNavigation } from '@react-navigation/native'
import { MAX_GROUP_MEMBERS } from '@rhythm/core/contract/chat'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { openConversation } from '@/api/mutations/chat'
import { useFriendsQuery } from '@/api/queries/friends'
import { useIsWriting } from '@/api/write'
import {
	Avatar,
	Button,
	Icon,
	QueryList,
	Row,
	SearchField,
	Text,
	YStack,
} from '@/components/common'
import { randomId } from '@/utils/random-id'

export function NewConversationScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [search, setSearch] = useState('')
	// One id for each choice of members, so that trying again makes one group.
	const [{ ticked, groupId }, choose] = useState(() => ({
		ticked: [] as string[],
		groupId: randomId(),
	}))
	const starting = useIsWriting(openConversation)
	// By name, so that no row moves under a thumb when a friend comes online.
	const query = useFriendsQuery(({ friends }) =>
		friends
			.map(({ player }) => ({ player, key: foldNameForSearch(player.displayName) }))
			.sort((a, b) => (a.key < b.key ? -1 : 1)),
	)
	const wanted = foldNameForSearch(search)
	const memberIds = ticked.filter((id) => query.data?.some(({ player }) => player.id === id))
	const members = memberIds.length + 1
	const full = members >= MAX_GROUP_MEMBERS

	function start(): void {
		openConversation(
			{ id: groupId, memberIds },
			{
				onDone: ({ id }) =>
					navigation.dispatch(StackActions.replace('Chat', { conversationId: id })),
			},
		)
	}

	return (
		<>
			<YStack gap='$sm' paddingHorizontal='$lg' paddingVertical='$xs'>
				<SearchField
					testID='member-search'
					label={t('chat.start.search')}
					value={search}
					onChangeText={setSearch}
				/>
				<Text variant='quiet'>
					{full ? t('chat.start.full', { max: MAX_GROUP_MEMBERS }) : t('chat.start.hint')}
				</Text>
			</YStack>
			<QueryList
				testID='member-choices'
				query={query}
				rows={query.data?.filter(({ key }) => key.includes(wanted))}
				keyExtractor={({ player }) => player.id}
				renderRow={({ player }) => {
					const chosen = memberIds.includes(player.id)
					const rest = memberIds.filter((id) => id !== player.id)
					return (
						<Row
							testID={`choose-${player.id}`}
							role='checkbox'
							aria-checked={chosen}
							disabled={full && !chosen}
							title={player.displayName}
							leading={<Avatar player={player} />}
							trailing={
								<Icon
									name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
									tone={chosen ? 'primary' : 'muted'}
								/>
							}
							onPress={() =>
								choose({
									ticked: chosen ? rest : [...rest, player.id],
									groupId: randomId(),
								})
							}
						/>
					)
				}}
				empty={{
					icon: 'account-search-outline',
					title: t(wanted ? 'chat.start.noMatch' : 'chat.start.noFriends'),
					hint: t(wanted ? 'common.noMatchesHint' : 'chat.start.noFriendsHint'),
				}}
			/>
			<YStack padding='$lg'>
				<Button
					writes
					testID='start-conversation'
					variant='filled'
					label={
						members > 2 ? t('chat.start.group', { members }) : t('chat.start.direct')
					}
					disabled={memberIds.length === 0}
					busy={starting}
					onPress={start}
				/>
			</YStack>
		</>
	)
}
