import type { TournamentStatus } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, type IconName } from '@/components/common'
import type { ColorName } from '@/configs/styling/palettes'

export const STATUS_LOOKS: Record<TournamentStatus, { icon: IconName; tone: ColorName }> = {
	announced: { icon: 'bullhorn-outline', tone: 'muted' },
	registration: { icon: 'clipboard-edit-outline', tone: 'success' },
	qualifiers: { icon: 'timer-outline', tone: 'primary' },
	bracket: { icon: 'tournament', tone: 'primary' },
	finished: { icon: 'trophy-outline', tone: 'muted' },
}

export function StatusChip({ status }: { status: TournamentStatus }): ReactElement {
	const { t } = useTranslation()
	const label = t(`compete.tournaments.status.${status}`)
	return <Chip testID='tournament-status' label={label} tone={STATUS_LOOKS[status].tone} />
}
