import { z } from 'zod'
import { chart } from './chart'
import { difficulty, id, idParams, instant, pageOf, pageQuery, requiredText, text } from './fields'
import { PACK_STATUSES, song } from './library'
import { pictureFile } from './media'
import { playerCard } from './player'
import { route } from './route'

export const MAX_ARCHIVE_BYTES = 200_000_000
const MAX_REASON_LENGTH = 500
export const MAX_CHARTS_IN_PACK = 20_000

const SKIP_REASONS = ['damaged', 'too_large', 'no_tempo', 'too_long', 'no_charts'] as const
export type SkipReason = (typeof SKIP_REASONS)[number]

/** What an author types, to share a pack or to edit it. */
export const packDetails = z.object({
	title: requiredText(100),
	description: text(2000).default(''),
})

const packUpload = packDetails.extend({
	/** For the new pack. The server makes one if it is left out. */
	id: id.optional(),
	cover: pictureFile.optional(),
	archive: z.file('required').max(MAX_ARCHIVE_BYTES),
})

/** A chart file that gave no song. `message` says `reason` in English. */
const skippedSong = z.object({
	file: z.string(),
	reason: z.enum(SKIP_REASONS),
	message: z.string(),
})
export type SkippedSong = z.input<typeof skippedSong>

/** A chart file whose song's name is not in UTF-8, and so may have been misread. */
const guessedEncoding = z.object({
	file: z.string(),
	encoding: z.string(),
	/** The song's title and artist as they were read. */
	title: z.string(),
	/** Says all this in English. */
	message: z.string(),
})
export type GuessedEncoding = z.input<typeof guessedEncoding>

/** A pack as its author and the moderators see it. */
const sharedPackSummary = z.object({
	id,
	title: z.string(),
	description: z.string(),
	status: z.enum(PACK_STATUSES),
	official: z.boolean(),
	coverUrl: z.string().nullable(),
	author: playerCard.nullable(),
	songCount: z.int(),
	/** Rises with each edit. */
	version: z.int(),
	/** When it was shared, or last edited. */
	submittedAt: instant,
	rejectionReason: z.string().nullable(),
	/** Why it was rejected before its author sent it again. Null once it is published. */
	earlierRejection: z.string().nullable(),
})
export type SharedPackSummary = z.input<typeof sharedPackSummary>

const reviewedChart = chart.extend({
	/** The file's meter, where it lay outside 1 to 30 and was clamped. */
	clampedFrom: z.int().nullable(),
	notesPerSecond: z.number(),
})
export type ReviewedChart = z.input<typeof reviewedChart>

const sharedPack = sharedPackSummary.extend({
	songs: z.array(song.extend({ charts: z.array(reviewedChart) })),
	skipped: z.array(skippedSong),
	guessedEncodings: z.array(guessedEncoding),
	/** Once it is true, the zip cannot be replaced. */
	wasPublished: z.boolean(),
	hasZip: z.boolean(),
})
export type SharedPack = z.input<typeof sharedPack>

export const sharePack = route({
	method: 'POST',
	path: '/packs',
	summary:
		'Share a pack. It waits for review. A repeat with the same `id` gets 200 and adds none. Until the review, it corrects the first',
	access: ['session'],
	form: packUpload,
	answers: { 201: sharedPack, 200: sharedPack },
})

export const importOfficialPack = route({
	method: 'POST',
	path: '/operator/packs/import',
	summary:
		'Publish an official pack from a zip. If the library holds one from the same zip, the answer is 200 and that pack',
	access: ['operator'],
	form: packUpload,
	answers: { 201: sharedPack, 200: sharedPack },
})

export const withdrawOfficialPack = route({
	method: 'POST',
	path: '/operator/packs/:id/withdraw',
	summary: 'Take an official pack out of the library. Its charts still take plays',
	access: ['operator'],
	params: idParams,
	answers: { 200: z.object({ id, title: z.string() }) },
})

export const listMyPacks = route({
	method: 'GET',
	path: '/me/packs',
	summary: 'The packs that you shared, the last shared or edited first',
	access: ['session'],
	query: pageQuery,
	answers: { 200: pageOf(sharedPackSummary) },
})

export const getPackReview = route({
	method: 'GET',
	path: '/packs/:id/review',
	summary: 'A pack with what reading it found, for its author and the moderators',
	access: ['session'],
	params: idParams,
	answers: { 200: sharedPack },
})

export const editPack = route({
	method: 'PATCH',
	path: '/packs/:id',
	summary:
		'Edit your pack, which sends it back to review. A part left out stays as it is, and an edit that changes nothing does nothing. The zip can be replaced until the pack is first published',
	access: ['session'],
	params: idParams,
	form: z
		.object({
			title: packDetails.shape.title,
			description: packDetails.shape.description.unwrap(),
			cover: pictureFile,
			archive: packUpload.shape.archive,
		})
		.partial(),
	answers: { 200: sharedPack },
})

export const withdrawPack = route({
	method: 'POST',
	path: '/packs/:id/withdraw',
	summary: 'Withdraw your pack. It leaves the library, and its charts still take plays',
	access: ['session'],
	params: idParams,
	answers: { 200: sharedPack },
})

export const resubmitPack = route({
	method: 'POST',
	path: '/packs/:id/resubmit',
	summary: 'Send your withdrawn pack to review again, as it is',
	access: ['session'],
	params: idParams,
	answers: { 200: sharedPack },
})

export const listPendingPacks = route({
	method: 'GET',
	path: '/moderation/packs',
	summary: 'The packs that wait for review, longest wait first',
	access: ['moderator'],
	query: pageQuery,
	answers: { 200: pageOf(sharedPackSummary).extend({ total: z.int() }) },
})

const reviewBlocker = z.enum(['own_case', 'author_suspended'])
export type ReviewBlocker = z.input<typeof reviewBlocker>

/** A chart of the pack that another pack has published. */
const publishedTwin = chart.pick({ hash: true, style: true, difficulty: true }).extend({
	/** Whether `difficulty` holds in place of this pack's meter, unless the moderator corrects it. */
	keepsDifficulty: z.boolean(),
	/** Up to three packs that hold it. Empty if all of them are hidden. */
	packs: z.array(z.object({ id, title: z.string() })),
	/** Its plays stopped counting when its packs were hidden, and publishing makes them count again. */
	bringsBackPlays: z.boolean(),
})
export type PublishedTwin = z.input<typeof publishedTwin>

const reviewNotes = z.object({
	/** Why you cannot publish or reject it. */
	blockedBy: reviewBlocker.nullable(),
	twins: z.array(publishedTwin),
})
export type ReviewNotes = z.input<typeof reviewNotes>

export const getReviewNotes = route({
	method: 'GET',
	path: '/moderation/packs/:id',
	summary: 'What only a moderator is told of a pack before deciding on it',
	access: ['moderator'],
	params: idParams,
	answers: { 200: reviewNotes },
})

/**
 * The `version` that the moderator saw. If the pack was edited since, the answer is 409. With it, a
 * repeat of your own decision gets 200.
 */
const seenVersion = z.int().optional()

export const publishPack = route({
	method: 'POST',
	path: '/packs/:id/publish',
	summary: 'Publish a pending pack, with any corrections to its meters',
	access: ['moderator'],
	params: idParams,
	body: z
		.object({
			version: seenVersion,
			meters: z
				.array(z.object({ chartId: id, difficulty }))
				.max(MAX_CHARTS_IN_PACK)
				.default([]),
		})
		.prefault({}),
	answers: { 200: sharedPack },
})

export const rejection = z.object({ reason: requiredText(MAX_REASON_LENGTH) })

export const rejectPack = route({
	method: 'POST',
	path: '/packs/:id/reject',
	summary: 'Reject a pending pack, with a reason that its author sees',
	access: ['moderator'],
	params: idParams,
	body: z.object({ version: seenVersion, ...rejection.shape }),
	answers: { 200: sharedPack },
})

export const downloadPack = route({
	method: 'GET',
	path: '/packs/:id/archive',
	summary: "A published pack's zip. Its author and the moderators can also fetch it unpublished",
	access: ['device', 'session'],
	params: idParams,
	answers: { 200: z.file().mime('application/zip') },
})

const downloadLink = z.object({ url: z.string(), expiresAt: instant })
export type DownloadLink = z.input<typeof downloadLink>

export const makeDownloadLink = route({
	method: 'POST',
	path: '/packs/:id/download-links',
	summary:
		"A link to a pack's zip that needs no sign-in. It lasts 30 minutes, or until you sign out",
	access: ['session'],
	params: idParams,
	answers: { 201: downloadLink },
})

export const followDownloadLink = route({
	method: 'GET',
	path: '/packs/:id/download',
	summary: 'The zip behind a download link. 410 once the link has expired',
	access: 'none',
	params: idParams,
	query: z.object({ token: text(100) }),
	answers: { 200: z.file().mime('application/zip') },
})

export const getPackCover = route({
	method: 'GET',
	path: '/packs/:id/cover',
	summary: "A pack's cover. Only its author and the moderators can fetch it unpublished",
	access: ['session'],
	params: idParams,
	answers: { 200: z.file().mime('image/jpeg') },
})
