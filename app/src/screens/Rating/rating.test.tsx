import { fireEvent, screen } from '@testing-library/react-native'
import { setRankingFilters } from '@/stores/ranking-filters'
import { Contenders } from '../../../../server/test/contenders'
import { expectText, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'

/** Opens the rating of one of two players who have a country to themselves. */
async function openRating(country: string, whose: 'Rival' | 'Me', filters = {}) {
	const place = { country, region: '' }
	const field = await Contenders.on(world)
	await field.ranked(`Rival ${country}`, 902_000, place)
	setRankingFilters({ scope: 'country', ...filters })
	openApp(await field.ranked(`Me ${country}`, 900_000, place))
	await tap('tab-rankings')
	fireEvent.press(await screen.findByText(`${whose} ${country}`))
	await tap('open-rating')
	return (await screen.findAllByTestId('counted-score'))[0]
}

test("another player's rating and history carry their name, and keep the board", async () => {
	const score = await openRating('MS', 'Rival', { type: 'pad', padOnly: true })
	await expectText('owner', /Rival MSPad charts, played on a pad/)
	expect(score).toHaveTextContent(/9\.0200Played at home$/)
	await tap('rating-history')
	await expectText('history-rating-value', '9.0200')
	await expectText('owner', /Rival MS/)
	expect(screen.getByTestId('history-type-pad')).toBeSelected()
	expect(screen.getByTestId('pad-only')).toBeChecked()
	await tap('history-type-keyboard')
	await expectText('empty-state', /No history yet/)
})

test("another player's counted score can be reported", async () => {
	fireEvent(await openRating('TC', 'Rival'), 'longPress')
	await screen.findByTestId('action-report-play')
})

test('your own cannot, and your rating is called provisional', async () => {
	fireEvent(await openRating('VG', 'Me'), 'longPress')
	await expectText('rating-summary', /9\.0000provisional, 5 of 30/)
	expect(screen.queryByTestId('action-sheet')).toBeNull()
})
