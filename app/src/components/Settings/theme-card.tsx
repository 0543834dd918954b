import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow, SettingsCard, Sheet } from '@/components/common'
import { chooseTheme, THEME_CHOICES, useThemeChoice } from '@/stores/theme'

export function ThemeCard(): ReactElement {
	const { t } = useTranslation()
	const chosen = useThemeChoice()
	const [open, setOpen] = useState(false)
	return (
		<>
			<SettingsCard
				testID='open-theme'
				icon='palette-outline'
				title={t('settings.theme')}
				subtitle={t(`settings.themes.${chosen}`)}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				testID='theme-sheet'
				title={t('settings.theme')}
				open={open}
				onClose={() => setOpen(false)}
			>
				{THEME_CHOICES.map((choice) => (
					<ChoiceRow
						key={choice}
						testID={`theme-${choice}`}
						title={t(`settings.themes.${choice}`)}
						selected={choice === chosen}
						onPress={() => chooseTheme(choice)}
					/>
				))}
			</Sheet>
		</>
	)
}
