import { useNavigation } from '@react-navigation/native'
import type { Award } from '@rhythm/core/contract/awards'
import { AWARDS, type AwardCode } from '@rhythm/core/rules/awards'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAwards } from '@/api/queries/awards'
import { IconDisc, Rail, RailCard, showActions, type IconName } from '@/components/common'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'

const ICONS: Record<AwardCode, IconName> = {
	firstPlay: 'shoe-print',
	ranked: 'podium',
	fullRating: 'playlist-check',
	level5: 'chevron-up',
	level10: 'chevron-double-up',
	level25: 'chevron-triple-up',
	clear10: 'lightning-bolt',
	clear20: 'fire',
	gradeA: 'star',
	gradeAA: 'medal',
	gradeAAA: 'trophy',
	perfect: 'diamond-stone',
}

interface AwardCardProps {
	award: Award
	mine: boolean
}

function AwardCard({
	award: { code, earnedAt, chart, score },
	mine,
}: AwardCardProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const name = t(`awards.names.${code}`)

	function explain(): void {
		const { measure, threshold } = AWARDS[code]
		showActions({
			title: name,
			subtitle: t(`awards.how.${measure}`, {
				count: threshold,
				threshold: format.number(threshold),
			}),
			actions: [
				{
					testID: 'award-play',
					icon: 'podium',
					label: t('awards.earnedWith', {
						score: format.number(score),
						song: songTitle(chart),
					}),
					onPress: () => navigation.navigate('Leaderboard', { chartId: chart.id }),
				},
			],
		})
	}

	return (
		<RailCard
			testID={`award-${code}`}
			picture={<IconDisc icon={ICONS[code]} size='lg' />}
			title={name}
			subtitle={mine ? format.date(earnedAt) : format.utcDay(earnedAt)}
			onPress={explain}
		/>
	)
}

interface AwardsRailProps {
	playerId: string
	title: string
	testID: string
}

/** The latest first. It draws nothing until the player is known to have one. */
export function AwardsRail({ playerId, ...rail }: AwardsRailProps): ReactElement | null {
	const mine = useMyId() === playerId
	const awards = useAwards(playerId).data
	if (!awards?.length) return null
	return (
		<Rail {...rail}>
			{awards.map((award) => (
				<AwardCard key={award.code} award={award} mine={mine} />
			))}
		</Rail>
	)
}
