import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LANGUAGE_TAGS, LANGUAGES } from '@/locales/languages'
import { useLanguageChoice, type LanguageChoice } from '@/stores/language'
import { ChoiceCard } from './choice-card'

const CHOICES: LanguageChoice[] = ['system', ...LANGUAGE_TAGS]

export function LanguageCard(): ReactElement {
	const { t } = useTranslation()
	return (
		<ChoiceCard
			name='language'
			icon='translate'
			title={t('settings.language')}
			choices={CHOICES}
			chosen={useLanguageChoice().choice}
			labelOf={(choice) =>
				choice === 'system' ? t('settings.phoneLanguage') : LANGUAGES[choice].name
			}
			onChoose={(choice) => useLanguageChoice.setState({ choice })}
		/>
	)
}
