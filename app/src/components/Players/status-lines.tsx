import type { PlayerStatus } from '@rhythm/core/contract/status'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ArcadeLink } from '@/components/Arcades/arcade-link'
import {
	ChartName,
	GAME_TYPE_ICONS,
	Icon,
	Text,
	XStack,
	YStack,
	type IconName,
} from '@/components/common'
import type { ColorName } from '@/configs/styling/palettes'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'
import { isRecentVisit, minutesSince, type ArcadeVisit } from './arcade-visit'

/** Enough for the longest titles at 320 points. */
const TITLE_LINES = 3

interface LineProps {
	icon?: IconName
	tone?: ColorName
	lines?: number
	text: string
}

export function StatusLine({ icon, tone = 'muted', lines = 1, text }: LineProps): ReactElement {
	return (
		<XStack gap='$xs' maxWidth='100%'>
			{icon && <Icon name={icon} size='xs' tone={tone} />}
			<Text variant='quiet' color={`$${tone}`} numberOfLines={lines} flexShrink={1}>
				{text}
			</Text>
		</XStack>
	)
}

function LastSeen({ at }: { at: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const now = useNow()
	const text =
		minutesSince(at, now) < 1
			? t('friends.status.justSeen')
			: t('friends.status.lastSeen', { time: format.relative(at, now) })
	return <StatusLine text={text} />
}

function Playing({ gameType, chart }: NonNullable<PlayerStatus['playing']>): ReactElement {
	const { t } = useTranslation()
	const device = t(`common.gameType.${gameType}`)
	if (!chart) {
		const text = t('friends.status.inGameOn', { device })
		return <StatusLine icon={GAME_TYPE_ICONS[gameType]} tone='success' text={text} />
	}
	return (
		<>
			<Text variant='quiet' color='$success' numberOfLines={TITLE_LINES}>
				{t('friends.status.playing', { title: songTitle(chart) })}
			</Text>
			<XStack gap='$xs' maxWidth='100%'>
				<Icon name={GAME_TYPE_ICONS[gameType]} size='xs' tone='muted' label={device} />
				<YStack flexShrink={1}>
					<ChartName wrap chart={chart} />
				</YStack>
			</XStack>
		</>
	)
}

/** What a friend is doing now, or when they were last seen. Its time keeps ticking. */
export function Activity({ status }: { status: PlayerStatus }): ReactElement {
	const { t } = useTranslation()
	const { online, inApp, playing, lastSeenAt } = status
	if (playing) return <Playing {...playing} />
	if (inApp) return <StatusLine icon='cellphone' text={t('friends.status.inApp')} />
	if (online) return <StatusLine text={t('friends.status.online')} />
	return lastSeenAt ? (
		<LastSeen at={lastSeenAt} />
	) : (
		<StatusLine text={t('friends.status.offline')} />
	)
}

/** For a row that stands under the arcade's name. */
export function PlayedHere({ visit }: { visit: ArcadeVisit }): ReactElement {
	const { t } = useTranslation()
	const count = minutesSince(visit.playedAt, useNow())
	const text = t(count > 0 ? 'friends.status.here' : 'friends.status.hereNow', { count })
	return <StatusLine lines={2} text={text} />
}

export function AtArcade({ visit }: { visit: ArcadeVisit }): ReactElement | null {
	const { t } = useTranslation()
	const now = useNow()
	if (!isRecentVisit(visit, now)) return null
	const { id, name, playedAt } = visit
	const count = minutesSince(playedAt, now)
	const key = count > 0 ? 'friends.status.arcade' : 'friends.status.arcadeNow'
	return <ArcadeLink id={id} name={name} text={t(key, { arcade: name, count })} />
}
