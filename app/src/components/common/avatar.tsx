import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ARTWORK_INK, artworkOf } from '@/configs/styling/artwork'
import { PICTURE_SIZE, RADIUS, SIZE, type PictureSize } from '@/configs/styling/tokens'
import { useServer } from '@/stores/session'
import { usePalette } from '@/stores/theme'
import { mapValues } from '@/utils/map-values'
import { CachedImage } from './cached-image'
import { Icon } from './icon'
import { RowText } from './row-text'
import { YStack } from './stacks'

const INITIAL = /[\p{L}\p{N}]\p{M}*|\p{Extended_Pictographic}/u
const INITIAL_SHARE = 0.44
const DOT_SHARE = 0.18

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const
const FILLS_DISC = { ...CENTRED, position: 'absolute', inset: 0, borderRadius: '$full' } as const

const DOT = {
	position: 'absolute',
	right: 0,
	bottom: 0,
	borderRadius: RADIUS.full,
	borderWidth: SIZE.indicator,
} as const

const STYLES = mapValues(PICTURE_SIZE, (side) =>
	StyleSheet.create({
		disc: { ...CENTRED, width: side, height: side, borderRadius: RADIUS.full },
		initial: { color: ARTWORK_INK, fontSize: side * INITIAL_SHARE, lineHeight: side },
	}),
)

interface AvatarProps {
	/** A deleted player has a null id. */
	player: { id: string | null; displayName: string; avatarUrl: string | null }
	size?: PictureSize
	online?: boolean
}

function Picture({ url }: { url: string }): ReactElement {
	const server = useServer()
	return (
		<YStack aria-hidden {...FILLS_DISC} overflow='hidden'>
			<CachedImage uri={server + url} />
		</YStack>
	)
}

function OnlineDot({ size }: { size: PictureSize }): ReactElement {
	const { t } = useTranslation()
	const { background, success } = usePalette()
	const side = PICTURE_SIZE[size] * DOT_SHARE + SIZE.bar
	return (
		<View
			testID='online-dot'
			role='img'
			aria-label={t('common.online')}
			style={[
				DOT,
				{ width: side, height: side, borderColor: background, backgroundColor: success },
			]}
		/>
	)
}

export function Avatar({ player, size = 'sm', online = false }: AvatarProps): ReactElement {
	const styles = STYLES[size]
	return (
		<View style={[styles.disc, player.id && { backgroundColor: artworkOf(player.id).ground }]}>
			{player.id ? (
				<RowText
					aria-hidden
					variant='strong'
					allowFontScaling={false}
					style={styles.initial}
				>
					{INITIAL.exec(player.displayName)?.[0].toUpperCase()}
				</RowText>
			) : (
				<YStack {...FILLS_DISC} backgroundColor='$borderColor'>
					<Icon name='account-off-outline' tone='muted' />
				</YStack>
			)}
			{player.avatarUrl && <Picture url={player.avatarUrl} />}
			{online && <OnlineDot size={size} />}
		</View>
	)
}
