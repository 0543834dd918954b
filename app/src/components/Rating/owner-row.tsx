import type { ReactElement } from 'react'
import { useProfile } from '@/api/queries/players'
import { Avatar, Row, YStack } from '@/components/common'

/** Says whose rating or history this is. */
export function OwnerRow({ playerId, detail }: { playerId: string; detail: string }): ReactElement {
	const player = useProfile(playerId).data
	return (
		<YStack minHeight='$row'>
			{player && (
				<Row
					wrap
					testID='owner'
					leading={<Avatar player={player} />}
					title={player.displayName}
					subtitle={detail}
				/>
			)}
		</YStack>
	)
}
