import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, Touchable, XStack } from '@/components/common'

interface ArcadeLinkProps {
	id: string
	name: string
	/** Shown in place of the bare name. */
	text?: string
	textTestID?: string
	/** On artwork the accent would be hard to read. */
	tone?: 'primary' | 'color'
	/** For a screen that covers the tabs, and so has to close before the page can open. */
	onOpen?: (arcadeId: string) => void
}

/** An arcade's name, wherever it stands outside the list of arcades. It opens the arcade's page. */
export function ArcadeLink({
	id,
	name,
	text = name,
	textTestID,
	tone = 'primary',
	onOpen,
}: ArcadeLinkProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<Touchable
			testID='arcade-link'
			role='link'
			accessibilityHint={t('friends.openArcade', { arcade: name })}
			onPress={() => (onOpen ? onOpen(id) : navigation.navigate('Arcade', { arcadeId: id }))}
		>
			<XStack minHeight='$touch' gap='$xs'>
				<Icon name='map-marker' size='sm' tone={tone} />
				<Text testID={textTestID} variant='label' color={`$${tone}`} flexShrink={1}>
					{text}
				</Text>
				<Icon name='chevron-right' size='sm' tone={tone} />
			</XStack>
		</Touchable>
	)
}
