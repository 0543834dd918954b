import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/common'
import { useFormat } from '@/locales/format'

/** Places gained or lost in 7 days. It draws nothing for a player who stood still. */
export function Movement({ places }: { places: number | null }): ReactElement | null {
	const { t } = useTranslation()
	const { short } = useFormat()
	if (!places) return null
	const count = Math.abs(places)
	return (
		<Text
			testID='movement'
			role='img'
			aria-label={t(places > 0 ? 'rankings.rose' : 'rankings.fell', { count })}
			variant='tag'
			color={places > 0 ? '$success' : '$danger'}
			numberOfLines={1}
		>
			{places > 0 ? '↑' : '↓'}
			{short(count)}
		</Text>
	)
}
