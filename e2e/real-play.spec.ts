import { listGameSessions, approveSignInCode } from '@rhythm/core/contract/game-sign-in'
import { listPlayerBests } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { listOwnPlays } from '@rhythm/core/contract/results'
import { smFile, zipOf } from '../server/test/pack-files'
import { playerWithScore } from '../server/test/rankings'
import { onTab, shown } from './support/app'
import { openChartFile, shownCode, submitScore, switchOn } from './support/game'
import { fillShareForm, openPendingPacks } from './support/songs'
import { expect, test } from './support/test'

const MINUTE = 60_000
const SONGS = [
	{ title: 'Carpet Burn', meter: 6, bpm: 120, score: 990_000 },
	{ title: '夜空のダンス', meter: 8, bpm: 133.333, score: 950_000 },
	{ title: 'Spin Cycle', meter: 9, bpm: 150, score: 900_000 },
	{ title: 'Fire Escape', meter: 11, bpm: 170, score: 850_000 },
	{ title: 'Water Tower', meter: 12, bpm: 190, score: 800_000 },
].map((song) => ({ ...song, file: smFile({ ...song, meters: [song.meter] }) }))

/** The same chart as another editor would save it: padded with empty rows, commented and in CRLF. */
const resaved = (file: string) =>
	file
		.replace(/^[01]{4}$/gm, '$&\n0000')
		.replaceAll('\n,', '\n, // measure')
		.replaceAll('\n', '\r\n')

test('a shared pack is played from its files, and no play is lost with the network', async ({
	server,
	openApp,
	openGame,
}) => {
	test.slow()
	const mika = await server.player({ displayName: 'Mika' })
	const app = await onTab('songs', openApp(mika))
	const files = SONGS.map(({ title, file }) => [`Pack/${title}/song.sm`, file])
	await fillShareForm(app, await zipOf(Object.fromEntries(files)))
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('pack-status')).toHaveText('Pending review')
	const moderator = await openApp(await server.moderator())
	await openPendingPacks(moderator)
	await moderator.getByTestId('shared-pack-row').click()
	await moderator.getByTestId('publish-pack').click()
	await expect(shown(moderator, 'empty-state')).toContainText('No packs to review')

	// Mika's rating will be (5.94 + 7.6 + 8.1 + 9.35 + 9.6) / 5 = 8.118, between these two.
	const catalogue = await server.charts(10, 10, 10, 10, 10)
	for (const score of [811_900, 811_700]) await playerWithScore(server, catalogue, score)

	const game = await openGame()
	await game.clock.install()
	const passTime = async (ms: number) => {
		await server.passTime(ms)
		await game.clock.fastForward(ms)
	}
	await mika.call(approveSignInCode, { params: { code: await switchOn(game, 'Pad', 'Arcade') } })
	await expect(await openChartFile(game, smFile({ bpm: 99 }))).toBeDisabled()

	for (const [index, { title, file, score }] of SONGS.entries()) {
		if (index === 2) await game.getByRole('switch', { name: 'Network' }).uncheck()
		await (await openChartFile(game, resaved(file))).click()
		await expect(game.getByRole('heading')).toHaveText(title)
		// Three of these are 15 minutes, which is longer than a cabinet's token lasts unheard.
		await passTime(5 * MINUTE)
		await submitScore(game, score)
		await expect(game.getByRole('status')).toContainText(index < 2 ? 'Grade' : 'Saved')
	}
	await game.reload()
	await expect(game.getByText('3 plays are waiting to be sent.')).toBeVisible()
	await game.getByRole('button', { name: 'Sign out' }).click()

	// A cabinet needs the server to sign anyone in, so the plays alone stay cut off until it has.
	await game.route('/plays', (route) => route.abort())
	await game.getByRole('switch', { name: 'Network' }).check()
	const noor = await server.player({ displayName: 'Noor' })
	await noor.call(approveSignInCode, { params: { code: await shownCode(game) } })
	await expect(game.getByRole('heading')).toHaveText('Welcome, Noor')
	expect((await mika.call(listPlayerBests, { params: mika })).rows).toHaveLength(2)
	await game.unroute('/plays')
	await passTime(MINUTE)
	await expect(game.getByText('waiting to be sent')).toBeHidden()

	const { rows } = await mika.call(listOwnPlays)
	expect(rows.map(({ chart, score }) => [chart.title, score]).reverse()).toEqual(
		SONGS.map(({ title, score }) => [title, score]),
	)
	const minutesApart = rows
		.slice(1)
		.map(({ playedAt }, index) =>
			Math.floor((Date.parse(rows[index].playedAt) - Date.parse(playedAt) + 2000) / MINUTE),
		)
	expect(minutesApart).toEqual([5, 5, 5, 5])
	expect((await mika.call(getRankings)).me).toMatchObject({
		rank: 2,
		rating: 8.118,
		bestCount: 5,
	})
	expect((await noor.call(listOwnPlays)).rows).toEqual([])
	expect((await noor.call(listGameSessions)).rows).toHaveLength(1)
	await app.getByTestId('tab-home').click()
	await expect(app.getByTestId('home-world')).toContainText('#2of 3')

	await (await openChartFile(game, SONGS[4].file)).click()
	await expect(game.getByRole('row')).toHaveText(['#1Mika800,000B'])
})
