import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { forgetCache } from '@/api/saved-cache'
import { EmptyState } from '@/components/common'

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
	const { t } = useTranslation()

	// A cached answer may be what broke the screen, and would break it again.
	function restart(): void {
		forgetCache()
		resetErrorBoundary()
	}

	return (
		<EmptyState
			testID='crash-notice'
			icon='alert-circle-outline'
			tone='danger'
			title={t('common.crashTitle')}
			hint={t('common.crashHint')}
			action={{ testID: 'restart', label: t('common.crashAction'), onPress: restart }}
		/>
	)
}
