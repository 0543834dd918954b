import type { ReactElement } from 'react'
import { PackForm } from '@/components/PackSharing/pack-form'

export function SharePackScreen(): ReactElement {
	return <PackForm />
}
