import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { befriend } from '../server/test/friends'
import { playerWithScore } from '../server/test/rankings'
import { shown, type Tab } from './support/app'
import { expect, test } from './support/test'

const DIFFICULTIES = [10, 10, 10, 10, 10, 3, 14]
const RIVALS = [
	{ displayName: 'Top', score: 990_000, country: 'JP', region: 'JP-13' },
	{ displayName: 'Fay', score: 900_000 },
	{ displayName: 'Tex', score: 850_000, region: 'US-TX' },
	{ displayName: 'Low', score: 800_000 },
]
/** Each is a chart's index and a score. */
const EVENING = [
	[0, 860_000],
	[1, 840_000],
	[1, 854_000],
	[2, 905_000],
	[3, 880_000],
	[4, 820_000],
	[5, 1_000_000],
	[0, 610_000],
	[6, 960_000],
	[4, 990_000],
	[1, 1_000_000],
	[0, 900_000],
]

const figure = (value: number) => value.toLocaleString('en')
const GRADES = { AAA: 990, AA: 950, A: 900, B: 800, C: 700, D: 600 }

/** The rules, stated apart from the code under test. A rival's rating is their score × 10. */
function standingOf(bests: Map<number, number>) {
	if (bests.size < 5) return null
	const sum = [...bests].reduce((total, [chart, score]) => total + score * DIFFICULTIES[chart], 0)
	const steps = Math.round(sum / bests.size / 100)
	return { steps, rank: 1 + RIVALS.filter(({ score }) => score / 10 >= steps).length }
}

function figuresOf(bests: Map<number, number>, chart: number, score: number) {
	const [previous, before] = [bests.get(chart), standingOf(bests)]
	const best = Math.max(score, previous ?? 0)
	const after = standingOf(bests.set(chart, best))
	const others = chart < 5 ? RIVALS : []
	const figures = {
		title: `Song ${chart + 1}`,
		score: figure(score),
		grade: Object.keys(GRADES).find((grade) => score >= GRADES[grade] * 1000),
		best: score > previous ? `New best +${figure(score - previous)}` : `Best ${figure(best)}`,
		place: `#${1 + others.filter((rival) => rival.score >= best).length} of ${others.length + 1}`,
		rating: `${bests.size} of 5 to rank`,
		rank: null,
		why: null,
	}
	if (previous === undefined) figures.best = 'First score'
	if (!after) return figures
	if (!before)
		return {
			...figures,
			rating: `Rating ${(after.steps / 1e4).toFixed(4)}`,
			rank: `Ranked #${after.rank}`,
		}

	const [gain, places] = [after.steps - before.steps, before.rank - after.rank]
	const value = ((score * DIFFICULTIES[chart]) / 1e6).toFixed(4)
	return {
		...figures,
		rating: gain
			? `Rating ${gain < 0 ? '−' : '+'}${(Math.abs(gain) / 1e4).toFixed(4)}`
			: 'Same rating',
		rank: places ? `${places < 0 ? '↓' : '↑'}${Math.abs(places)} to #${after.rank}` : null,
		why:
			gain < 0
				? `Worth ${value}, below your average. Every chart counts until you have 30.`
				: null,
	}
}

test('an evening on the dock, from unranked to passing a chosen friend', async ({
	server,
	openApp,
}) => {
	test.slow()
	const charts = await server.charts(...DIFFICULTIES)
	const rivals = []
	for (const { score, ...details } of RIVALS)
		rivals.push(await playerWithScore(server, charts.slice(0, 5), score, details))
	const me = await server.player({ displayName: 'Mika' })
	await befriend(me, rivals[1])
	const app = await openApp(me)
	const see = (testID: string) => shown(app, testID)
	await expect(see('home-progress')).toContainText('0 of 5 played')
	await expect(see('game-dock')).toHaveCount(0)

	const game = await server.game(me, await server.device({ name: 'Cabinet 1' }))
	await expect(see('dock-title')).toHaveText('Cabinet 1')
	await app.getByTestId('tab-rankings').click()
	await expect(see('own-row')).toContainText('Play 5 charts to rank')
	await expect(see('game-dock')).toHaveCount(0)
	await see('dock-show-game').click()

	const tabs: Tab[] = ['home', 'songs', 'compete', 'friends', 'rankings']
	const bests = new Map<number, number>()
	for (const [index, [chart, score]] of EVENING.entries()) {
		await app.getByTestId(`tab-${tabs[index % tabs.length]}`).click()
		await game.call(sendHeartbeat, { body: { chartId: charts[chart].id } })
		await expect(see('game-dock')).toContainText(new RegExp(`Song ${chart + 1}.*Playing`))
		await game.play(charts[chart].id, score)
		for (const [name, text] of Object.entries(figuresOf(bests, chart, score)))
			await expect(see(`dock-${name}`), `play ${index + 1}`).toHaveText(text ? [text] : [])
		await expect(see('own-row')).toHaveCount(0)

		if (index !== 7) continue
		await app.getByTestId('tab-friends').click()
		await see(`friend-${rivals[1].id}`).click()
		await see('pass-player').click()
		await expect(see('climb')).toContainText('Fay')
	}
	await expect(see('dock-rank')).toHaveText('↑1 to #2')
	await expect(see('toast')).toContainText('You passed Fay')

	await see('open-now-playing').click()
	await expect(see('session-counts')).toHaveText('12 plays · 11 new bests')
	await expect(see('session-rating')).toContainText('9.0271')
	await expect(see('session-world')).toHaveText('World#2from unranked')
	await expect(see('session-country')).toHaveText('Country#1from unranked')
	await see(/^session-play-/)
		.first()
		.click()
	await expect(see('attempts-plot')).toHaveAccessibleName('3 attempts, with a best of 900,000')
	await see('dock-show-own-row').click()
	await expect(see('own-best')).toContainText('#3 of 5')

	await app.getByTestId('tab-home').click()
	await expect(see('home-world')).toContainText('#2of 5')
	await expect(see('home-provisional')).toContainText('7 of 30')
	await expect(see(/^recent-[\da-f]{8}/).first()).toContainText('Song 1')
	await see('dock-sign-out').click()
	await expect(see('game-dock')).toHaveCount(0)
	await see('open-my-profile').click()
	await see(/^session-[\da-f]{8}/).click()
	await expect(see('session-region')).toHaveText('Region#1from unranked')
	await expect(see('session-cover')).toBeInViewport({ ratio: 1 })
})
