import { addPack, songOf } from '../server/test/library'
import { onTab, shown } from './support/app'
import { filterRange } from './support/songs'
import { expect, test } from './support/test'

test('acceptance 7, chart filters: difficulty 10–20 lists only the difficulty-15 chart', async ({
	openApp,
	server,
}) => {
	await server.charts(8, 15)
	const app = await onTab('songs', openApp(await server.player()))
	await app.getByTestId('songs-tab-charts').click()
	await expect(app.getByTestId('meter')).toHaveText(['8', '15'])

	await filterRange(app, 'difficulty', '10', '20')
	await expect(app.getByTestId('meter')).toHaveText(['15'])
	await expect(app.getByTestId('filter-difficulty')).toContainText('10–20')
	await app.getByTestId('chart-row').click()
	await expect(app.getByTestId('chart-heading')).toContainText('Pad 15')
})

test('length, speed, source and game type narrow the charts, and a wrong range says why', async ({
	openApp,
	server,
}) => {
	await addPack(server, {}, [
		songOf('Short', { lengthSec: 60 }, 1),
		songOf('Slow', { bpmMin: 80, bpmMax: 90 }, 2),
		songOf('Kept', {}, 3),
	])
	const app = await onTab('songs', openApp(await server.player()))
	await app.getByTestId('songs-tab-charts').click()

	await filterRange(app, 'length', '９０', '')
	await expect(app.getByTestId('meter')).toHaveText(['2', '3'])
	await filterRange(app, 'bpm', '200', '140')
	await expect(app.getByTestId('range-max-error')).toHaveText('This is below the minimum.')
	await app.getByTestId('range-min').fill('100')
	await app.getByTestId('range-max').fill('150')
	await app.getByTestId('range-apply').click()
	await expect(app.getByTestId('meter')).toHaveText(['3'])

	await app.getByTestId('filter-source').and(app.getByRole('button')).click()
	await app.getByTestId('source-player').click()
	await app.getByTestId('clear-filters').click()
	await expect(app.getByTestId('meter')).toHaveText(['1', '2', '3'])

	await server.charts({ gameType: 'touch', difficulty: 9 })
	await app.getByTestId('filter-chart-type').click()
	await app.getByTestId('chart-type-touch').click()
	await expect(app.getByTestId('meter')).toHaveText(['9'])
})

test('a search leads to a pack, a song, a leaderboard and back to the song', async ({
	openApp,
	server,
}) => {
	await addPack(server, { title: 'Other' })
	await addPack(server, { title: 'Harbour Lights' }, [songOf('Tide', { artist: 'Señal' }, 12, 4)])
	const app = await onTab('songs', openApp(await server.player()))
	await expect(app.getByTestId('pack-row')).toHaveCount(2)

	await app.getByTestId('pack-search').fill('SENAL')
	await expect(app.getByTestId('pack-row')).toHaveText([/Harbour Lights.*Tide · Señal/])
	await app.getByTestId('pack-row').click()
	await app.getByTestId('song-row').click()
	await expect(app.getByTestId('meter')).toHaveText(['4', '12'])
	await app.getByTestId('song-chart').filter({ hasText: '12' }).click()
	await expect(app.getByTestId('chart-heading')).toContainText('Pad 12')
	await app.getByTestId('chart-heading').click()
	await expect(shown(app, 'album-head')).toContainText('1:40 · 150 BPM')
})

test('a pack can be reported', async ({ openApp, server }) => {
	const { id } = await addPack(server)
	const app = await onTab('songs', openApp(await server.player()))
	await app.getByTestId('pack-row').click()
	await app.getByTestId('report-pack').click()
	const sending = app.waitForRequest('**/reports')
	await app.getByTestId('report-submit').click()
	expect((await sending).postDataJSON()).toMatchObject({ targetType: 'pack', targetId: id })
	await expect(app.getByTestId('toast-success')).toBeVisible()
})
