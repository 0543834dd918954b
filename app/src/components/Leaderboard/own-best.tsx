import type { getLeaderboard } from '@rhythm/core/contract/plays'
import type { Answer } from '@rhythm/core/contract/route'
import { MAX_SCORE } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Row, ScoreFigure } from '@/components/common'
import { Dock } from '@/components/Dock/dock'
import { ListMeSwitch } from '@/components/Rankings/list-me-switch'
import { useFormat } from '@/locales/format'

interface OwnBestProps {
	board: Answer<typeof getLeaderboard>
	padOnly: boolean
	/** Given where the list holds your row. */
	onPress?: () => void
}

function Contents({
	board: { me: best, myPlayedAt, total, leftOffAsPrivate },
	padOnly,
	onPress,
}: OwnBestProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const account = useMe().data
	if (leftOffAsPrivate && account) return <ListMeSwitch account={account} />
	if (!best || !myPlayedAt) {
		return (
			<Row
				wrap
				testID='no-best'
				title={t(padOnly ? 'results.board.noPadScore' : 'rankings.leaderboard.unplayed')}
				subtitle={t('rankings.leaderboard.unplayedHint')}
			/>
		)
	}
	return (
		<Row
			wrap
			testID='go-to-my-best'
			tone='primary'
			title={t('results.board.yours', {
				rank: format.number(best.rank),
				total: format.number(total),
			})}
			subtitle={format.dateTime(myPlayedAt)}
			trailing={<ScoreFigure score={best.score} grade={best.grade} />}
			onPress={onPress}
		/>
	)
}

export function OwnBest(props: OwnBestProps): ReactElement {
	return (
		<Dock testID='own-best' share={(props.board.me?.score ?? 0) / MAX_SCORE}>
			<Contents {...props} />
		</Dock>
	)
}
