import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ARTWORK_INK, artworkOf } from '@/configs/styling/artwork'
import { PICTURE_SIZE, SIZE, type PictureSize } from '@/configs/styling/tokens'
import { useServer } from '@/stores/session'
import { CachedImage } from './cached-image'
import { Icon } from './icon'
import { YStack } from './stacks'
import { Text } from './text'

const INITIAL = /[\p{L}\p{N}]\p{M}*|\p{Extended_Pictographic}/u
const INITIAL_SHARE = 0.44
const DOT_SHARE = 0.18

interface AvatarProps {
	/** A deleted player has a null id. */
	player: { id: string | null; displayName: string; avatarUrl: string | null }
	size?: PictureSize
	online?: boolean
}

export function Avatar({ player, size = 'sm', online = false }: AvatarProps): ReactElement {
	const { t } = useTranslation()
	const server = useServer()
	const side = PICTURE_SIZE[size]
	const dot = side * DOT_SHARE + SIZE.bar
	return (
		<YStack width={side} height={side}>
			<YStack
				aria-hidden
				flex={1}
				alignItems='center'
				justifyContent='center'
				overflow='hidden'
				borderRadius='$full'
				backgroundColor={player.id ? artworkOf(player.id).ground : '$borderColor'}
			>
				{player.id ? (
					<Text
						variant='strong'
						color={ARTWORK_INK}
						fontSize={side * INITIAL_SHARE}
						lineHeight={side}
						maxFontSizeMultiplier={1}
					>
						{INITIAL.exec(player.displayName)?.[0].toUpperCase()}
					</Text>
				) : (
					<Icon name='account-off-outline' tone='muted' />
				)}
				{player.avatarUrl && <CachedImage uri={server + player.avatarUrl} />}
			</YStack>
			{online && (
				<YStack
					testID='online-dot'
					role='img'
					aria-label={t('common.online')}
					position='absolute'
					right={0}
					bottom={0}
					width={dot}
					height={dot}
					borderRadius='$full'
					borderWidth={SIZE.indicator}
					borderColor='$background'
					backgroundColor='$success'
				/>
			)}
		</YStack>
	)
}
