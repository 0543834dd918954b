import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { chooseTheme, THEME_CHOICES, useThemeChoice } from '@/stores/theme'
import { ChoiceCard } from './choice-card'

export function ThemeCard(): ReactElement {
	const { t } = useTranslation()
	return (
		<ChoiceCard
			name='theme'
			icon='palette-outline'
			title={t('settings.theme')}
			choices={THEME_CHOICES}
			chosen={useThemeChoice()}
			labelOf={(choice) => t(`settings.themes.${choice}`)}
			onChoose={chooseTheme}
		/>
	)
}
