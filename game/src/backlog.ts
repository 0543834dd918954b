import { signOutOfGame } from '@rhythm/core/contract/game-sign-in'
import { submitPlay } from '@rhythm/core/contract/plays'
import { isRefusal, keepTrying, Refusal, tryOnce } from './api'
import { type ChartKey, idOfChart, UnknownChart } from './charts'
import { setText } from './page'
import { Saved } from './saved'

/** Each entry has its own play token, since someone else may be signed in when it is sent. */
interface Queued {
	/** Made once, before the first try, so that a play that is sent twice counts once. */
	id: string
	playToken: string
}

export interface QueuedPlay extends Queued {
	kind: 'play'
	playerName: string
	deviceToken: string
	chart: ChartKey
	title: string
	score: number
	endedAt: number
}

type Entry = QueuedPlay | (Queued & { kind: 'sign-out' })

/** Raises an event named after a play's id, with its grade or null, once the server has answered. */
export const answers = new EventTarget()

const saved = new Saved<Entry[]>(localStorage, 'game.backlog')
let isSending = false

function waiting(): Entry[] {
	return saved.read() ?? []
}

function keep(entries: Entry[]): void {
	saved.write(entries)
	const count = entries.filter(({ kind }) => kind === 'play').length
	const plays = count === 1 ? '1 play is' : `${count} plays are`
	setText('backlog', count === 0 ? '' : `${plays} waiting to be sent.`)
}

async function sendPlay(play: QueuedPlay): Promise<string> {
	const chartId = await idOfChart(play.deviceToken, play.chart)
	// Worked out anew for each try, or a play that waited would be dated too late.
	const secondsAgo = Math.max(0, Math.ceil((Date.now() - play.endedAt) / 1000))
	const body = { id: play.id, chartId, score: play.score, secondsAgo }
	return (await tryOnce(submitPlay, play.playToken, { body })).grade
}

async function deliverPlay(play: QueuedPlay): Promise<void> {
	let grade: string | null = null
	try {
		grade = await keepTrying(() => sendPlay(play))
	} catch (error) {
		if (!(error instanceof Refusal || error instanceof UnknownChart)) throw error
		setText(
			'notice',
			`${play.playerName}'s play of ${play.title} was refused: ${error.message}`,
		)
	}
	answers.dispatchEvent(new CustomEvent(play.id, { detail: grade }))
}

async function deliverSignOut({ playToken }: Queued): Promise<void> {
	await keepTrying(() => tryOnce(signOutOfGame, playToken, {})).catch((error: unknown) => {
		// The token has ended already.
		if (!isRefusal(error, 401)) throw error
	})
}

/** Sends what is waiting, oldest first. An entry leaves only once the server has answered it. */
export async function sendBacklog(): Promise<void> {
	keep(waiting())
	if (isSending) return
	isSending = true
	try {
		for (let [next] = waiting(); next; [next] = waiting()) {
			const { id } = next
			await (next.kind === 'play' ? deliverPlay(next) : deliverSignOut(next))
			keep(waiting().filter((entry) => entry.id !== id))
		}
	} finally {
		isSending = false
	}
}

/** Every play and sign-out comes this way, so none is lost and none overtakes another. */
export function addToBacklog(entry: Entry): void {
	keep([...waiting(), entry])
	void sendBacklog()
}
