import { listGameSessions } from '@rhythm/core/contract/game-sign-in'
import { screen, waitFor } from '@testing-library/react-native'
import { befriend } from '../../../../server/test/friends'
import { playerWithScore } from '../../../../server/test/rankings'
import { expectText, tap } from '../../../jest/gestures'
import { openApp, socketOpened, world } from '../../../jest/open-app'

test('on Rankings a new result takes the place of the own row, and gives it back', async () => {
	const [chart] = await world.charts(10)
	const me = await playerWithScore(world, [chart], 900_000)
	openApp(me)
	await expectText('dock-score', '900,000')
	await tap('tab-rankings')
	await expectText('own-row', /1 of 5 played/)
	expect(screen.queryByTestId('game-dock')).toBeNull()

	await socketOpened()
	await me.game.play(chart.id, 914_000)
	await expectText('dock-best', 'New best +14,000')
	expect(screen.queryByTestId('own-row')).toBeNull()
	await expectText('own-row', /1 of 5 played/)
})

test('the session stays open through a sign-out, and lists the other games', async () => {
	const [chart] = await world.charts(10)
	const me = await world.player()
	await world.game(me, await world.device({ name: 'Attic' }))
	const playId = await (
		await world.game(me, await world.device({ name: 'Garage' }))
	).play(chart.id, 1)
	openApp(me)
	await tap('open-now-playing')
	await expectText('game-session', /Attic/)
	await tap('close-now-playing')

	await tap('dock-sign-out')
	await expectText('toast-action', "This wasn't me")
	await waitFor(async () => expect((await me.call(listGameSessions)).rows).toHaveLength(1))
	await tap('open-now-playing')
	await expectText('now-playing-device', /Playing onAttic/)
	await tap('game-sign-out')
	await expectText('now-playing-device', /Signed out ofAttic/)
	expect(screen.getByTestId(`session-play-${playId}`)).toBeOnTheScreen()
})

test('a leaderboard and a comparison follow their filters', async () => {
	const [easy, hard] = await world.charts(5, 15)
	await playerWithScore(world, [hard], 990_000)
	const friend = await playerWithScore(world, [easy, hard], 900_000)
	const me = await playerWithScore(world, [hard], 800_000)
	await me.game.play(easy.id, 950_000)
	await befriend(me, friend)
	openApp(me)
	await tap(`recent-${hard.id}`)
	await expectText('own-best', /#3 of 3/)
	await tap('board-scope')
	await tap('scope-friends')
	await expectText('own-best', /#2 of 2/)

	await tap('tab-friends')
	await tap(`friend-${friend.id}`)
	await tap('open-compare')
	await expectText(`compared-${easy.id}`, /You lead by 50,000/)
	await tap('they-lead')
	await expectText(`compared-${hard.id}`, /They lead by 100,000/)
	expect(screen.queryByTestId(`compared-${easy.id}`)).toBeNull()
	await tap('compare-type-touch')
	await expectText('compare', /No charts in common yet/)
})
