import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FormScreen } from '@/components/common'
import { CodeEntry } from '@/components/Scan/code-entry'

export function ScanScreen({
	route,
}: StaticScreenProps<{ code: string } | undefined>): ReactElement {
	const navigation = useNavigation()
	const linkedCode = route.params?.code
	return (
		<FormScreen testID='scan'>
			<CodeEntry
				key={linkedCode}
				linkedCode={linkedCode}
				onFound={(pending) =>
					navigation.dispatch(StackActions.replace('ConfirmSignIn', pending))
				}
			/>
		</FormScreen>
	)
}
