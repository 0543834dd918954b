import { useEffect } from 'react'
import { useConnectionStore } from '@/stores/connection'
import { useIsInView } from '@/stores/screens'

/** Makes the offline strip give the age of this screen's data. `QueryList` does it already. */
export function useShownDataTime(dataUpdatedAt: number): void {
	const inView = useIsInView()
	useEffect(() => {
		if (!inView || dataUpdatedAt === 0) return undefined
		useConnectionStore.setState({ shownDataAt: dataUpdatedAt })
		return () => useConnectionStore.setState({ shownDataAt: null })
	}, [inView, dataUpdatedAt])
}
