import { expect } from '@playwright/test'
import { correctChartDifficulty } from '@rhythm/core/contract/library'
import {
	editPack,
	listMyPacks,
	listPendingPacks,
	makeDownloadLink,
	publishPack,
	rejectPack,
	resubmitPack,
	sharePack,
	withdrawPack,
} from '@rhythm/core/contract/pack-sharing'
import {
	endSuspension,
	listReports,
	listSuspensions,
	resolveReport,
} from '@rhythm/core/contract/reports'
import { pendingPack } from '../../server/test/packs'
import { report } from '../../server/test/reports'
import type { Player } from '../../server/test/world'
import { fillShareForm } from '../support/songs'
import { journey } from './table'

type List =
	typeof listMyPacks | typeof listPendingPacks | typeof listReports | typeof listSuspensions

function rowsLeft(list: List, count: number) {
	return async ({ me }: { me: Player }) =>
		expect((await me.call(list, { query: {} })).rows).toHaveLength(count)
}

export const authorJourney = journey({
	name: "an author's packs",
	setUp: async (server) => ({ me: await server.player() }),
	controls: [
		{
			testID: 'pack-submit',
			reach: ({ guide, app }) => guide.tap('tab-songs').then(() => fillShareForm(app)),
			sends: sharePack,
			says: 'Sent for review',
			check: rowsLeft(listMyPacks, 1),
		},
		{ testID: 'withdraw-pack', asksFirst: true, sends: withdrawPack, says: 'Pack withdrawn' },
		{ testID: 'resubmit-pack', sends: resubmitPack, says: 'Sent for review' },
		{
			testID: 'pack-submit',
			async reach({ guide }) {
				await guide.tap('edit-pack')
				await guide.find('pack-title').fill('Garage Tapes II')
			},
			sends: editPack,
			says: 'Sent for review',
			check: ({ guide }) =>
				expect(guide.find('pack-review')).toContainText('Garage Tapes II'),
		},
	],
})

export const moderatorJourney = journey({
	name: 'moderation',
	async setUp(server) {
		const [me, reporter] = [await server.moderator(), await server.player()]
		for (let reports = 0; reports < 4; reports++)
			await report(reporter, 'user', (await server.player()).id)
		for (let packs = 0; packs < 3; packs++) await pendingPack(reporter)
		return { me }
	},
	controls: [
		{
			testID: 'report-dismiss',
			source: 'report-${action}',
			reach: ({ guide }) => guide.tap('open-settings', 'open-moderation'),
			sends: resolveReport,
			check: rowsLeft(listReports, 3),
		},
		{
			testID: 'report-hide',
			asksFirst: true,
			sends: resolveReport,
			check: rowsLeft(listReports, 2),
		},
		{
			testID: 'report-suspend',
			asksFirst: true,
			sends: resolveReport,
			check: rowsLeft(listReports, 1),
		},
		{
			testID: 'lift-suspension',
			reach: ({ guide }) => guide.tap('moderation-tab-suspended'),
			asksFirst: true,
			sends: endSuspension,
			check: rowsLeft(listSuspensions, 0),
		},
		{
			testID: 'publish-pack',
			reach: ({ guide }) =>
				guide.tap('moderation-tab-reports', 'open-pending-packs', 'shared-pack-row'),
			sends: publishPack,
			says: 'Pack published',
			check: rowsLeft(listPendingPacks, 2),
		},
		{
			testID: 'reject-submit',
			async reach({ guide }) {
				await guide.tap('shared-pack-row', 'reject-pack')
				await guide.find('reject-reason').fill('The audio is missing.')
			},
			sends: rejectPack,
			says: 'Pack rejected',
			check: rowsLeft(listPendingPacks, 1),
		},
		{
			testID: 'download-pack',
			async reach({ guide, app }) {
				await app.context().grantPermissions(['clipboard-write'])
				await guide.tap('tab-songs', 'pack-row')
			},
			sends: makeDownloadLink,
			says: 'Link copied',
		},
		{
			testID: 'correction-submit',
			reach: ({ guide }) => guide.tap('song-row', 'correct-chart', 'meter-raise'),
			sends: correctChartDifficulty,
			says: 'Difficulty corrected',
		},
	],
})
