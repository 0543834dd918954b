import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/common'
import { HeaderButtons } from '@/components/Shell/header-buttons'

export function SongsButtons(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<HeaderButtons>
			<IconButton
				writes
				testID='open-share-pack'
				icon='tray-arrow-up'
				label={t('songs.share.title')}
				onPress={() => navigation.navigate('SharePack')}
			/>
		</HeaderButtons>
	)
}
