import { getMe } from '@rhythm/core/contract/accounts'
import { listFriends } from '@rhythm/core/contract/friends'
import { screen } from '@testing-library/react-native'
import { queryClient } from '@/api/query-client'
import { keyOf } from '@/api/route-hooks'
import { reportCrash } from '@/services/crash-reports'
import { accountStorage } from '@/services/storage'
import { expectText, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'

jest.mock('@/services/crash-reports')

test('a cached answer that breaks a screen is reported, and gone after the restart', async () => {
	// React logs each error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {})
	const me = await world.player()
	queryClient.setQueryData(keyOf(getMe), await me.call(getMe))
	queryClient.setQueryData(keyOf(listFriends), { friends: 0, incoming: [], outgoing: [] })
	openApp(me)

	await screen.findByTestId('crash-notice')
	expect(reportCrash).toHaveBeenCalledWith(expect.objectContaining({ name: 'TypeError' }))
	await tap('restart')
	await expectText('home-name', me.displayName)
	expect(accountStorage.keys().map(accountStorage.getItem).join()).not.toContain('"friends":0')
})
