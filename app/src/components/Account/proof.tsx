import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServerInfo } from '@/api/queries/account'
import { Button } from '@/components/common'

/** How a player shows that an account is theirs. */
export type Proof = 'password' | 'code'

interface ProofSwitchProps {
	proof: Proof
	onChange: (proof: Proof) => void
}

/** Draws nothing on a server that cannot send mail. */
export function ProofSwitch({ proof, onChange }: ProofSwitchProps): ReactElement | null {
	const { t } = useTranslation()
	if (!useServerInfo().data?.oneTimeCodes) return null
	return (
		<Button
			compact
			testID='switch-proof'
			variant='plain'
			label={t(proof === 'code' ? 'auth.usePassword' : 'auth.useCode')}
			onPress={() => onChange(proof === 'code' ? 'password' : 'code')}
		/>
	)
}
