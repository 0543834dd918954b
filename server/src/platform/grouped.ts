const GROUPS_AT_ONCE = 2
const MAX_GROUP_SIZE = 50

interface Waiting<Job, Result> {
	job: Job
	resolve: (result: Result) => void
	reject: (error: unknown) => void
}

/**
 * Runs the writes that arrive while others are under way as one group, which shares its statements
 * and its wait for the disk. Jobs with a key in common never share a group. When a group fails, each
 * of its jobs runs again alone, so that one bad job refuses no other.
 */
export function grouped<Job, Result>(
	run: (jobs: Job[]) => Promise<Result[]>,
	keysOf: (job: Job) => string[],
): (job: Job) => Promise<Result> {
	type Entry = Waiting<Job, Result>
	let waiting: Entry[] = []
	let running = 0

	function takeGroup(): Entry[] {
		const taken = new Set<string>()
		const group: Entry[] = []
		waiting = waiting.filter((entry) => {
			const keys = keysOf(entry.job)
			if (group.length === MAX_GROUP_SIZE || keys.some((key) => taken.has(key))) return true
			for (const key of keys) taken.add(key)
			group.push(entry)
			return false
		})
		return group
	}

	async function settle(group: Entry[]): Promise<void> {
		try {
			const results = await run(group.map(({ job }) => job))
			results.forEach((result, index) => group[index]?.resolve(result))
		} catch (error) {
			if (group.length === 1) group[0]?.reject(error)
			else await Promise.all(group.map((entry) => settle([entry])))
		}
	}

	async function work(): Promise<void> {
		running++
		while (waiting.length > 0) {
			await new Promise(setImmediate)
			const group = takeGroup()
			if (group.length > 0) await settle(group)
		}
		running--
	}

	return (job) =>
		new Promise((resolve, reject) => {
			waiting.push({ job, resolve, reject })
			if (running < GROUPS_AT_ONCE) void work()
		})
}
