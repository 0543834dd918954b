import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, XStack } from '@/components/common'
import { useServer } from '@/stores/session'
import { serverLabel } from '@/utils/server-address'

/** Heads every form that takes a password, so that the player sees who will get it. */
export function ServerNote(): ReactElement {
	const { t } = useTranslation()
	const address = serverLabel(useServer())
	return (
		<XStack gap='$sm'>
			<Icon name='server-network' size='sm' tone='muted' />
			<Text testID='server-note' variant='label' flex={1}>
				{t('auth.serverAt', { address })}
			</Text>
		</XStack>
	)
}
