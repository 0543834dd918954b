import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { usePackReview } from '@/api/queries/library'
import { QueryState } from '@/components/common'
import { PackForm } from '@/components/PackSharing/pack-form'

export function EditPackScreen({ route }: StaticScreenProps<{ packId: string }>): ReactElement {
	const query = usePackReview(route.params.packId)
	return query.data ? <PackForm pack={query.data} /> : <QueryState query={query} />
}
