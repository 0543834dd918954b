const OFFERED = 3

/** The nearest round ranks above one's own, nearest first: from 1,628, it is 1,000, 500 and 250. */
export function milestonesAbove(rank: number): number[] {
	const milestones = [1, 3]
	for (let power = 10; power < rank; power *= 10) milestones.push(power, power * 2.5, power * 5)
	return milestones
		.filter((milestone) => milestone < rank)
		.slice(-OFFERED)
		.reverse()
}
