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

async function save(answers: Record<string, unknown>) {
	for (const [key, data] of Object.entries(answers)) queryClient.setQueryData([key], data)
	await jest.advanceTimersByTimeAsync(1000)
}

async function afterRestart() {
	queryClient.clear()
	await restoreCache()
	return Object.fromEntries(queryClient.getQueriesData({}).map(([[key], data]) => [key, data]))
}

test('keeps an answer for weeks, and not for ever', async () => {
	await save({ old: 2 })
	jest.advanceTimersByTime(2 * DAY)
	await save({ recent: 1 })
	jest.advanceTimersByTime(27 * DAY)
	expect(await afterRestart()).toEqual({ recent: 1 })
	expect(accountStorage.keys().join()).not.toContain('old')
})

test('drops the oldest answers when there is no more room', async () => {
	const data = 'x'.repeat(MAX_SAVED_CHARACTERS * 0.4)
	for (const key of ['oldest', 'middle', 'newest']) await save({ [key]: data })
	expect(Object.keys(await afterRestart()).sort()).toEqual(['middle', 'newest'])
})

test('keeps only the first pages of a long list', async () => {
	await save({ list: { pages: ['a', 'b', 'c'], pageParams: [null, 'after a', 'after b'] } })
	expect((await afterRestart()).list).toEqual({
		pages: ['a', 'b'],
		pageParams: [null, 'after a'],
	})
})

test('a change writes that answer alone, also after a restart', async () => {
	await save({ still: { rows: [1] }, busy: 1 })
	await afterRestart()
	await save({})
	const write = jest.spyOn(accountStorage, 'setItem')
	await save({ busy: 2 })
	expect(write.mock.calls).toEqual([[expect.stringContaining('busy'), expect.any(String)]])
	expect(await afterRestart()).toEqual({ still: { rows: [1] }, busy: 2 })
})

test('an answer that is dropped leaves the phone too', async () => {
	await save({ kept: 1, dropped: 2 })
	queryClient.removeQueries({ queryKey: ['dropped'] })
	await jest.advanceTimersByTimeAsync(1000)
	expect(await afterRestart()).toEqual({ kept: 1 })
})

test('a damaged answer costs no other', async () => {
	await save({ whole: 1, damaged: 2 })
	accountStorage.setItem(
		accountStorage.keys().find((key) => key.includes('damaged'))!,
		'{"sta',
	)
	expect(await afterRestart()).toEqual({ whole: 1 })
})

test('stopping saves what was still waiting', async () => {
	queryClient.setQueryData(['late'], 1)
	stopSaving()
	await jest.advanceTimersByTimeAsync(0)
	expect(await afterRestart()).toEqual({ late: 1 })
})

test('nothing is written after a sign-out, or read by another player', async () => {
	await save({ secret: 1 })
	startSession({ token: 'token', playerId: 'ben' })
	expect(await afterRestart()).toEqual({})
	endSession()
	await save({ late: 1 })
	expect(accountStorage.keys()).toEqual([])
})

test('what an earlier version saved is not shown, and leaves the phone', async () => {
	const state = { data: 'old shape', dataUpdatedAt: Date.now(), status: 'success' }
	const answer = { queryKey: ['me'], queryHash: '["me"]', state }
	const key = encodeURIComponent('["me"]')
	accountStorage.setItem(`answer:1:ana:${key}`, JSON.stringify(answer))
	accountStorage.setItem(`answer-${key}`, JSON.stringify({ ...answer, buster: '0.0.9 ana' }))
	expect(await afterRestart()).toEqual({})
	expect(accountStorage.keys()).toEqual([])
})
