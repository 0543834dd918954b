import { WALKS } from './lists'
import { fillListWorld } from './lists/world'
import { queryLists } from './support/app-source'
import { expect, test } from './support/test'
import { Guide } from './tour/guide'

for (const { name, tab, lists } of WALKS) {
	test(`a list shows what changed while it was covered: ${name}`, async ({ server, openApp }) => {
		test.slow()
		const world = await fillListWorld(server)
		const app = await openApp(world.me)
		const guide = new Guide(app, async () => undefined)
		await guide.tap(`tab-${tab}`)

		for (const { testID, reach, change, gains, loses } of lists) {
			await test.step(testID, async () => {
				await reach?.(guide, world)
				const list = guide.find(testID)
				await expect(list).toBeVisible()
				await expect(list.getByTestId('skeleton')).toHaveCount(0)
				if (gains) await expect(list).not.toContainText(gains)
				if (loses) await expect(list).toContainText(loses)

				// Now playing covers the tab bar, so it is closed instead.
				const hasTabs = testID !== 'now-playing'
				const elsewhere = tab === 'songs' ? 'tab-compete' : 'tab-songs'
				await guide.tap(hasTabs ? elsewhere : 'close-now-playing')
				await expect(list).toBeHidden()
				await change({ ...world, server })
				await guide.tap(hasTabs ? `tab-${tab}` : 'open-now-playing')

				if (gains) await expect(list).toContainText(gains)
				if (loses) await expect(list).not.toContainText(loses)
			})
		}
	})
}

test('every list has a row in e2e/lists', () => {
	const listed = WALKS.flatMap(({ lists }) => lists.map(({ testID }) => testID))
	expect(queryLists().filter((testID) => !listed.includes(testID))).toEqual([])
})
