import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useConnectionStore } from '@/stores/connection'

/** Makes the offline strip give the age of this screen's data. `QueryList` does it already. */
export function useShownDataTime(dataUpdatedAt: number): void {
	const focused = useIsFocused()
	useEffect(() => {
		if (!focused || dataUpdatedAt === 0) return undefined
		useConnectionStore.setState({ shownDataAt: dataUpdatedAt })
		return () => useConnectionStore.setState({ shownDataAt: null })
	}, [focused, dataUpdatedAt])
}
