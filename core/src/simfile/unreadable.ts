import type { SkipReason } from '../contract/pack-sharing'

const MESSAGES: Record<SkipReason, string> = {
	damaged: 'The file is damaged inside the zip.',
	too_large: 'The file is too large, or holds too many charts or timing changes.',
	no_tempo: 'The file gives no usable #BPMS.',
	too_long: 'The song would last more than a day.',
	no_charts: 'The file has no playable chart.',
}

/** A chart file that gives no song. The rest of its pack still goes through. */
export class Unreadable extends Error {
	constructor(readonly reason: SkipReason) {
		super(MESSAGES[reason])
	}
}
