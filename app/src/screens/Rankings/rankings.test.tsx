import { updateMe } from '@rhythm/core/contract/accounts'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { setRankingFilters } from '@/stores/ranking-filters'
import { Contenders } from '../../../../server/test/contenders'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, socketOpened, world } from '../../../jest/open-app'

async function openRankings(player) {
	openApp(player)
	await tap('tab-rankings')
}

/** Other test files fill the same server, so each test ranks in a country of its own. */
async function rivalsIn(country: string) {
	const place = { country, region: '' }
	const field = await Contenders.on(world)
	await field.ranked(`Rival ${country}`, 902_000, place)
	const me = await field.ranked(`Me ${country}`, 900_000, place)
	setRankingFilters({ scope: 'country' })
	await openRankings(me)
	await expectNames([`Rival ${country}`, `Me ${country}`])
	return { field, me }
}

function expectNames(names: string[]) {
	return waitFor(() => {
		const rows = screen.getAllByTestId('ranking-row')
		expect(rows.map((row) => within(row).getByTestId('name').props.children)).toEqual(names)
	})
}

test('the docked row counts the charts left, then gives a rank', async () => {
	const field = await Contenders.on(world)
	const me = await field.newcomer('Fresh feet')
	await field.play(me, 900_000, field.charts.slice(1))
	await openRankings(me)
	await expectText('own-row', /Play 5 charts to rank4 of 5 played/)
	await field.play(me, 900_000)
	await expectText('own-row', /#\d+of \d+.*9\.0000 · provisional, 5 of 30/)
})

test('a drag holds the rows until it ends', async () => {
	const { field, me } = await rivalsIn('GI')
	const [row] = await screen.findAllByTestId('ranking-row')
	fireEvent(row, 'scrollBeginDrag', { nativeEvent: {} })
	await field.play(me, 950_000)
	await expectText('own-rank', /#1/)
	await expectNames(['Rival GI', 'Me GI'])
	fireEvent(row, 'scrollEndDrag', { nativeEvent: {} })
	await expectNames(['Me GI', 'Rival GI'])
})

test('a search gives the rank in this list', async () => {
	await rivalsIn('FO')
	await tap('open-find')
	await fill('find-input', 'me fo')
	await expectText('found-row', /^2.*Me FO.*9\.0000/)
})

test('a private player is told why their country lacks them, and can join it there', async () => {
	const { me } = await rivalsIn('SX')
	await socketOpened()
	await me.call(updateMe, { body: { profileVisibility: 'friends' } })
	await expectText('own-row', /Your profile is private, so you are not on this list/)
	await expectNames(['Rival SX'])
	await tap('list-me')
	await expectText('own-rank', '#2')
	await expectNames(['Rival SX', 'Me SX'])
})

test('a decimal in Find is no rank', async () => {
	await rivalsIn('IM')
	await tap('open-find')
	await fill('find-input', '1')
	await screen.findByTestId('go-rank')
	await fill('find-input', '1.5')
	await expectText('empty-state', /Nobody by that name/)
	expect(screen.queryByTestId(/^go-(rank|last)$/)).toBeNull()
})

test('a short list gives no percentage, and its leader sees their lead', async () => {
	const { field, me } = await rivalsIn('SJ')
	await expectText('own-rating', '9.0000 · provisional, 5 of 30')
	await field.play(me, 950_000)
	await expectText('own-gap', '0.4800 ahead of Rival SJ')
	await expectText('own-rating', '9.5000 · provisional, 5 of 30')
})

test('the tabs name the charts and the toggle names the device', async () => {
	await openRankings(await world.player())
	await expectText('game-type-all', 'All charts')
	expect(screen.getByRole('switch', { name: 'Played on a pad' })).not.toBeChecked()
	await tap('pad-only')
	await expectText('pad-only-hint', /whatever the kind of chart/)
	expect(screen.getByRole('switch', { name: 'Played on a pad' })).toBeChecked()
})

test('after browsing another region, the country list follows a move', async () => {
	const me = await world.player({ country: 'US', region: 'US-CA' })
	await openRankings(me)
	await socketOpened()
	await tap('scope')
	await tap('change-region')
	await fill('region-picker-search', 'Texas')
	await tap('region-picker-US-TX')
	await expectText('scope', /Texas/)
	await tap('scope')
	await tap('scope-country')
	await expectText('scope', /United States/)
	await me.call(updateMe, { body: { country: 'JP', region: 'JP-13' } })
	await expectText('scope', /Japan/)
})

test('a profile leads to the history, drawn once it has a width', async () => {
	await rivalsIn('GG')
	fireEvent.press((await screen.findAllByTestId('ranking-row'))[0])
	await expectText('ranks-country', /#1of 2/)
	await tap('open-rank-history')
	const plot = await screen.findByTestId('history-rating-plot')
	fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } })
	await waitFor(() => expect(plot.findAllByType('RNSVGPath')).toHaveLength(2))
	await expectText('history-rating-value', /9\.0200/)
})
