import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ARTWORK_INK, artworkOf } from '@/configs/styling/artwork'
import { PICTURE_SIZE, SIZE, type PictureSize } from '@/configs/styling/tokens'
import { useServer } from '@/stores/session'
import { CachedImage } from './cached-image'
import { Icon } from './icon'
import { Text } from './text'
import { YStack } from './stacks'

const INITIAL = /[\p{L}\p{N}]\p{M}*|\p{Extended_Pictographic}/u
const INITIAL_SHARE = 0.44
const DOT_SHARE = 0.18

const CENTRED = { alignItems: 'center', justifyContent: 'center', borderRadius: '$full' } as const
const FILLS_DISC = { ...CENTRED, position: 'absolute', inset: 0 } as const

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
	const side = PICTURE_SIZE[size] * DOT_SHARE + SIZE.bar
	return (
		<YStack
			testID='online-dot'
			role='img'
			aria-label={t('common.online')}
			position='absolute'
			right={0}
			bottom={0}
			width={side}
			height={side}
			borderRadius='$full'
			borderWidth={SIZE.indicator}
			borderColor='$background'
			backgroundColor='$success'
		/>
	)
}

export function Avatar({ player, size = 'sm', online = false }: AvatarProps): ReactElement {
	const side = PICTURE_SIZE[size]
	const ground = player.id ? artworkOf(player.id).ground : undefined
	return (
		<YStack {...CENTRED} width={side} height={side} backgroundColor={ground}>
			{player.id ? (
				<Text
					aria-hidden
					variant='strong'
					allowFontScaling={false}
					color={ARTWORK_INK}
					fontSize={side * INITIAL_SHARE}
					lineHeight={side}
				>
					{INITIAL.exec(player.displayName)?.[0].toUpperCase()}
				</Text>
			) : (
				<YStack {...FILLS_DISC} backgroundColor='$borderColor'>
					<Icon name='account-off-outline' tone='muted' />
				</YStack>
			)}
			{player.avatarUrl && <Picture url={player.avatarUrl} />}
			{online && <OnlineDot size={size} />}
		</YStack>
	)
}
