import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { askToConfirm } from './confirm-dialog'

/** Asks before Back throws away what was typed. Give it a server form's `unsent`. */
export function useLeaveGuard(unsent: boolean): void {
	const { t } = useTranslation()
	const navigation = useNavigation()
	usePreventRemove(unsent, ({ data }) =>
		askToConfirm({
			title: t('common.discardTitle'),
			confirmLabel: t('common.discard'),
			cancelLabel: t('common.keepEditing'),
			destructive: true,
			onConfirm: () => navigation.dispatch(data.action),
		}),
	)
}
