import type { PlayerStatus } from '@rhythm/core/contract/status'
import { ARCADE_WINDOW_MS } from '@rhythm/core/rules/presence'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GAME_TYPE_ICONS, Icon, RowText, type IconName } from '@/components/common'
import type { ColorName } from '@/configs/styling/palettes'
import { SPACE } from '@/configs/styling/tokens'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'

const MINUTE_MS = 60_000

const styles = StyleSheet.create({
	line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
	text: { flexShrink: 1 },
})

type Playing = NonNullable<PlayerStatus['playing']>
export type ArcadeVisit = NonNullable<PlayerStatus['arcade']>

/** Checked on the phone too, since a saved list gets no frame when the hour ends. */
export function isRecentVisit({ playedAt }: ArcadeVisit, now: number): boolean {
	return now - Date.parse(playedAt) < ARCADE_WINDOW_MS
}

function describePlaying({ gameType, chart, lastPlay }: Playing, t: TFunction): string {
	const device = t(`common.gameType.${gameType}`)
	const song = chart ?? lastPlay?.chart
	const doing = song
		? t(chart ? 'friends.status.playing' : 'friends.status.played', { title: song.title })
		: t('friends.status.inGame')
	return t('friends.status.withDevice', { device, doing })
}

interface LineProps {
	icon?: IconName
	tone?: ColorName
	lines?: number
	text: string
}

export function StatusLine({ icon, tone = 'muted', lines = 1, text }: LineProps): ReactElement {
	return (
		<View style={styles.line}>
			{icon && <Icon name={icon} size='xs' tone={tone} />}
			<RowText variant='quiet' tone={tone} numberOfLines={lines} style={styles.text}>
				{text}
			</RowText>
		</View>
	)
}

function LastSeen({ at }: { at: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const now = useNow()
	const text =
		now - Date.parse(at) < MINUTE_MS
			? t('friends.status.justSeen')
			: t('friends.status.lastSeen', { time: format.relative(at, now) })
	return <StatusLine text={text} />
}

export function AtArcade({ visit }: { visit: ArcadeVisit }): ReactElement | null {
	const { t } = useTranslation()
	const now = useNow()
	if (!isRecentVisit(visit, now)) return null
	const count = Math.floor((now - Date.parse(visit.playedAt)) / MINUTE_MS)
	const text = t(count > 0 ? 'friends.status.arcade' : 'friends.status.arcadeNow', {
		arcade: visit.name,
		count,
	})
	return <StatusLine icon='map-marker' tone='primary' lines={2} text={text} />
}

export function Activity({
	status: { online, playing, lastSeenAt },
}: {
	status: PlayerStatus
}): ReactElement {
	const { t } = useTranslation()
	if (playing) {
		return (
			<StatusLine
				icon={GAME_TYPE_ICONS[playing.gameType]}
				tone='success'
				text={describePlaying(playing, t)}
			/>
		)
	}
	if (online) return <StatusLine icon='cellphone' text={t('friends.status.phone')} />
	return lastSeenAt ? (
		<LastSeen at={lastSeenAt} />
	) : (
		<StatusLine text={t('friends.status.offline')} />
	)
}

/** What a friend is doing, and where. Its times keep ticking. */
export function StatusLines({ status }: { status: PlayerStatus }): ReactElement {
	return (
		<>
			<Activity status={status} />
			{status.arcade && <AtArcade visit={status.arcade} />}
		</>
	)
}
