import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import type { ColorName } from '@/configs/styling/palettes'
import { usePalette } from '@/stores/theme'

export function Spinner({ tone = 'primary' }: { tone?: ColorName }): ReactElement {
	const { t } = useTranslation()
	const palette = usePalette()
	return <ActivityIndicator color={palette[tone]} aria-label={t('common.loading')} />
}
