import type { ReactElement } from 'react'
import { useFormat } from '@/locales/format'
import { Text } from './text'

const LETTER_TO_REGIONAL_INDICATOR = 0x1f1a5

export function Flag({ country, large }: { country: string; large?: boolean }): ReactElement {
	const format = useFormat()
	const letters = [...country].map(
		(letter) => letter.charCodeAt(0) + LETTER_TO_REGIONAL_INDICATOR,
	)
	return (
		<Text variant={large ? 'heading' : 'label'} role='img' aria-label={format.country(country)}>
			{String.fromCodePoint(...letters)}
		</Text>
	)
}
