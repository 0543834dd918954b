import type { PackStatus } from '@rhythm/core/contract/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, XStack } from '@/components/common'
import type { ColorName } from '@/configs/styling/palettes'

const TONES: Record<PackStatus, ColorName> = {
	pending: 'primary',
	published: 'success',
	rejected: 'danger',
	withdrawn: 'muted',
	hidden: 'danger',
}

export function StatusChip({ status }: { status: PackStatus }): ReactElement {
	const { t } = useTranslation()
	return (
		<XStack marginVertical='$xxs'>
			<Chip testID='pack-status' tone={TONES[status]} label={t(`songs.status.${status}`)} />
		</XStack>
	)
}
