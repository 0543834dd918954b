import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, QueryState, Text } from '@/components/common'
import type { Judging } from './use-judging'

/** What a moderator should know before deciding. Each twin is also marked on its own line. */
export function ReviewNotes({ judging: { notes } }: { judging: Judging }): ReactElement | null {
	const { t } = useTranslation()
	if (!notes.data) return notes.isError ? <QueryState query={notes} /> : null
	const { blockedBy, twins } = notes.data
	const published = twins.filter(({ packs }) => packs.length > 0).length
	const revived = twins.filter(({ bringsBackPlays }) => bringsBackPlays).length
	if (!blockedBy && published === 0 && revived === 0) return null
	return (
		<Card testID='review-notes'>
			{blockedBy && <Text variant='label'>{t(`errors.${blockedBy}`)}</Text>}
			{published > 0 && (
				<Text variant='label'>{t('songs.twins.count', { total: published })}</Text>
			)}
			{revived > 0 && (
				<Text variant='label' color='$warning'>
					{t('songs.twins.revivedCount', { total: revived })}
				</Text>
			)}
		</Card>
	)
}
