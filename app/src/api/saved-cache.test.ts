import { accountStorage } from '@/services/storage'
import { endSession, startSession } from '@/stores/session'
import { queryClient } from './query-client'
import { keepCacheSaved, MAX_SAVED_CHARACTERS, restoreCache } from './saved-cache'

const DAY = 24 * 60 * 60 * 1000

let stopSaving: () => void
beforeEach(() => {
	jest.useFakeTimers()
	startSession({ token: 'token', playerId: 'ana' })
	stopSaving = keepCacheSaved('ana')
})
afterEach(() => {
	stopSaving()
	jest.restoreAllMocks()
	jest.useRealTimers()
})

function save(answers: Record<string, unknown>) {
	for (const [key, data] of Object.entries(answers)) queryClient.setQueryData([key], data)
	jest.advanceTimersByTime(1000)
}

function afterRestart() {
	queryClient.clear()
	restoreCache()
	return Object.fromEntries(queryClient.getQueriesData({}).map(([[key], data]) => [key, data]))
}

test('keeps an answer for weeks, and not for ever', () => {
	save({ old: 2 })
	jest.advanceTimersByTime(2 * DAY)
	save({ recent: 1 })
	jest.advanceTimersByTime(27 * DAY)
	expect(afterRestart()).toEqual({ recent: 1 })
	expect(accountStorage.keys().join()).not.toContain('old')
})

test('drops the oldest answers when there is no more room', () => {
	const data = 'x'.repeat(MAX_SAVED_CHARACTERS * 0.4)
	for (const key of ['oldest', 'middle', 'newest']) save({ [key]: data })
	expect(Object.keys(afterRestart()).sort()).toEqual(['middle', 'newest'])
})

test('keeps only the first pages of a long list', () => {
	save({ list: { pages: ['a', 'b', 'c'], pageParams: [null, 'after a', 'after b'] } })
	expect(afterRestart().list).toEqual({ pages: ['a', 'b'], pageParams: [null, 'after a'] })
})

test('a change writes that answer alone, also after a restart', () => {
	save({ still: { rows: [1] }, busy: 1 })
	afterRestart()
	const write = jest.spyOn(accountStorage, 'setItem')
	save({ busy: 2 })
	expect(write.mock.calls).toEqual([[expect.stringContaining('busy'), expect.any(String)]])
	expect(afterRestart()).toEqual({ still: { rows: [1] }, busy: 2 })
})

test('an answer that is dropped leaves the phone too', () => {
	save({ kept: 1, dropped: 2 })
	queryClient.removeQueries({ queryKey: ['dropped'] })
	jest.advanceTimersByTime(1000)
	expect(afterRestart()).toEqual({ kept: 1 })
})

test('a damaged answer costs no other', () => {
	save({ whole: 1, damaged: 2 })
	accountStorage.setItem(
		accountStorage.keys().find((key) => key.includes('damaged'))!,
		'{"sta',
	)
	expect(afterRestart()).toEqual({ whole: 1 })
})

test('stopping saves what was still waiting', () => {
	queryClient.setQueryData(['late'], 1)
	stopSaving()
	expect(afterRestart()).toEqual({ late: 1 })
})

test('nothing is written after a sign-out, or read by another player', () => {
	save({ secret: 1 })
	startSession({ token: 'token', playerId: 'ben' })
	expect(afterRestart()).toEqual({})
	endSession()
	save({ late: 1 })
	expect(accountStorage.keys()).toEqual([])
})
