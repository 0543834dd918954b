import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, Touchable, XStack } from '@/components/common'

interface ArcadeLinkProps {
	id: string
	name: string
	/** Shown in place of the bare name. */
	text?: string
}

/** An arcade's name, wherever it stands outside the list of arcades. It opens the arcade's page. */
export function ArcadeLink({ id, name, text = name }: ArcadeLinkProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<Touchable
			testID='arcade-link'
			role='link'
			accessibilityHint={t('friends.openArcade', { arcade: name })}
			onPress={() => navigation.navigate('Arcade', { arcadeId: id })}
		>
			<XStack minHeight='$touch' gap='$xs'>
				<Icon name='map-marker' size='sm' tone='primary' />
				<Text variant='label' color='$primary' flexShrink={1}>
					{text}
				</Text>
				<Icon name='chevron-right' size='sm' tone='primary' />
			</XStack>
		</Touchable>
	)
}
