import { milestonesAbove } from './milestones'

test.each([
	[1628, [1000, 500, 250]],
	[100, [50, 25, 10]],
	[4, [3, 1]],
	[1, []],
])('from #%i the ranks on offer are %j', (rank, offered) => {
	expect(milestonesAbove(rank)).toEqual(offered)
})
