import { updateMe } from '@rhythm/core/contract/accounts'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { setRankingFilters } from '@/stores/ranking-filters'
import { Contenders } from '../../../../server/test/contenders'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, socketOpened, world } from '../../../jest/open-app'

/** Other test files fill the same server, so each test ranks in a country of its own. */
async function climbIn(country: string, myScore: number, ...rivalScores: number[]) {
	const place = { country, region: '' }
	const field = await Contenders.on(world)
	for (const [index, score] of rivalScores.entries()) {
		await field.ranked(`Rival ${country}${index + 1}`, score, place)
	}
	const me = await field.ranked(`Me ${country}`, myScore, place)
	setRankingFilters({ scope: 'country' })
	openApp(me)
	await socketOpened()
	await tap('tab-rankings')
	return { field, me }
}

test('Climb opens a screen of that name, with a play for five F grades', async () => {
	await climbIn('JE', 400_000, 400_030)
	await tap('open-climb')
	await expectText('climb-goal', 'Pass Rival JE1')
	await expectText('plan-step', /Score 400,175 on Song \d.*your best is 400,000\+175$/)
	expect(screen.UNSAFE_queryAllByProps({ title: 'Climb' })).not.toEqual([])
	expect(screen.getAllByTestId('suggestion')).toHaveLength(4)
	await tap('plan-step')
	await expectText('own-best', /#2.*400,000/)
})

test('a score not yet made has no grade', async () => {
	const { field, me } = await climbIn('AW', 1_000_000, 1_000_000)
	const [hard, unplayed] = await world.charts(29, 29)
	await field.play(me, 800_000, [hard])
	const leader = await field.ranked('Leader AW', 1_000_000, { country: 'AW', region: '' })
	await field.play(leader, 820_000, [unplayed])
	await field.play(me, 810_000, [hard])
	await tap('open-climb')
	await expectText('climb-goal', 'Pass Leader AW')
	await expectText('plan-step', /Score [\d,]+ on .*not played yet$/)
})

test('a chosen rank shows on the docked row of its list alone, and is announced', async () => {
	const { field, me } = await climbIn('AI', 900_000, 920_000, 901_000)
	await tap('open-climb')
	await tap('change-target')
	await tap('target-rank-1')
	await expectText('climb-gap', '0.2000 from first place')
	await tap('tab-rankings')
	await expectText('own-target', /0\.2000 from first place/)
	act(() => setRankingFilters({ padOnly: true }))
	await expectText('own-gap', '0.0100 behind Rival AI2')

	await tap('tab-songs')
	await field.play(me, 921_000)
	await expectText('toast', /You took first place \(Anguilla · All charts\)/)
})

test('a target out of reach is said to be, with a way to a nearer one', async () => {
	await climbIn('BM', 500_000, 990_000, 501_000)
	await tap('open-climb')
	await tap('change-target')
	await fill('find-input', 'Rival BM1')
	await tap('found-row')
	await expectText('no-plan', /No plan is within reach/)
	await tap('climb-next')
	await expectText('climb-goal', 'Pass Rival BM2')
})

test('a long press on a row makes that player the target of that list', async () => {
	await climbIn('CW', 900_000, 920_000, 901_000)
	fireEvent((await screen.findAllByTestId('ranking-row'))[0], 'longPress')
	await tap('action-pass')
	await expectText('climb-gap', '0.2000 behind Rival CW1')
	await expectText('climb-list', 'Curaçao · All charts')
})

test('after a move, Climb says that you are not on the list', async () => {
	const { me } = await climbIn('KY', 900_000, 902_000)
	await tap('open-climb')
	await expectText('climb-goal', 'Pass Rival KY1')
	await me.call(updateMe, { body: { country: 'JP', region: 'JP-13' } })
	await expectText('no-plan', /You are not on this list/)
	expect(screen.queryByText(/Nobody is ahead/)).toBeNull()
})
