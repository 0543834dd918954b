import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ServerSheet } from '@/components/Account/server-sheet'
import { SettingsCard } from '@/components/common'
import { useServer } from '@/stores/session'
import { serverLabel } from '@/utils/server-address'

export function ServerCard(): ReactElement {
	const { t } = useTranslation()
	const server = useServer()
	const [open, setOpen] = useState(false)
	return (
		<>
			<SettingsCard
				testID='open-server'
				icon='server-network'
				title={t('auth.server')}
				subtitle={serverLabel(server)}
				onPress={() => setOpen(true)}
			/>
			<ServerSheet open={open} onClose={() => setOpen(false)} />
		</>
	)
}
