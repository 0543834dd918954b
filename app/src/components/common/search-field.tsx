import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Input, type InputProps } from './input'

/** Every search route takes this many characters. Give `maxLength` for one that takes more. */
const MAX_LENGTH = 40

interface SearchFieldProps extends InputProps {
	value: string
	onChangeText: (text: string) => void
}

export function SearchField(props: SearchFieldProps): ReactElement {
	const { t } = useTranslation()
	return (
		<Input
			placeholder={props.label}
			maxLength={MAX_LENGTH}
			autoCapitalize='none'
			autoCorrect={false}
			returnKeyType='search'
			leading={<Icon name='magnify' tone='muted' />}
			trailing={
				props.value !== '' && (
					<IconButton
						testID={`${props.testID}-clear`}
						icon='close-circle'
						tone='muted'
						label={t('common.clearSearch')}
						onPress={() => props.onChangeText('')}
					/>
				)
			}
			{...props}
		/>
	)
}
