import { isSameDay } from 'date-fns/isSameDay'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Text, YStack } from '@/components/common'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'
import { useConnectionStore, useIsOffline } from '@/stores/connection'

export function OfflineStrip(): ReactElement | null {
	const { t } = useTranslation()
	const format = useFormat()
	const now = useNow()
	const offline = useIsOffline()
	const accountAt = useMe().dataUpdatedAt
	const at = useConnectionStore((state) => (offline ? state.shownDataAt : null)) ?? accountAt
	if (!offline) return null

	const time = isSameDay(at, now) ? format.time(at) : format.dateTime(at)
	return (
		<YStack testID='offline-strip' role='alert' padding='$xs' backgroundColor='$warning'>
			<Text variant='label' color='$onPrimary' textAlign='center'>
				{at === 0 ? t('common.offline') : t('common.offlineSince', { time })}
			</Text>
		</YStack>
	)
}
