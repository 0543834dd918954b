import type { TitledChart } from '@rhythm/core/contract/chart'
import { listCharts } from '@rhythm/core/contract/library'
import * as api from '@rhythm/core/contract/tournaments'
import { isBye } from '@rhythm/core/rules/bracket'
import { englishChartName, songTitle } from '@rhythm/core/rules/chart-name'
import { foldForSearch, foldText } from '@rhythm/core/rules/text'
import { Command, Option } from 'commander'
import { OperatorError } from '#platform/refusal'
import type { ApiClient } from '../api-client'
import { anId, aNumber, aTime, requireChanges, someIds, TIME_HELP } from './arguments'
import { asOperator, operatorCommand } from './operator-command'
import { printPages } from './print-pages'

interface Details {
	name: string
	charts: string[]
	starts: string
	description?: string
	padOnly?: boolean
}

function describe({
	id,
	name,
	status,
	padOnly,
	startsAt,
	entrantCount,
}: Omit<api.ListedTournament, 'entered'>): string {
	return `${id}  ${name}${padOnly ? ' (pad only)' : ''}: ${status}, starts ${startsAt}, entrants: ${entrantCount}`
}

function describeChart(chart: TitledChart): string {
	return `${chart.id}  ${songTitle(chart)} (${englishChartName(chart)})`
}

function print(tournament: api.Tournament): void {
	const { charts, entries, matches } = tournament
	const nameOf = (seed: number | null): string =>
		entries[Number(seed) - 1]?.player.displayName ?? '?'
	console.log(describe(tournament))
	if (tournament.description) console.log(tournament.description)
	for (const chart of charts) console.log(`Chart ${describeChart(chart)}`)
	for (const { player, qualifierScore, seed } of entries)
		console.log(
			`${seed ? `Seed ${seed}` : 'Entrant'}: ${player.displayName}, ${qualifierScore ?? 'no score'}`,
		)
	for (const match of matches.filter((each) => !isBye(each))) {
		const { round, slot, seedA, seedB, winnerSeed, walkover } = match
		const result = winnerSeed
			? `, won by ${nameOf(winnerSeed)}${walkover ? ' (walkover)' : ''}`
			: ''
		console.log(`Round ${round}, match ${slot}: ${nameOf(seedA)} v ${nameOf(seedB)}${result}`)
	}
}

async function enterWinner(
	operator: ApiClient,
	id: string,
	round: number,
	typed: string,
): Promise<void> {
	const { status, entries, matches } = await operator.call(api.getTournament, { params: { id } })
	if (matches.length === 0)
		throw new OperatorError(`This tournament has no matches. Its status is ${status}.`)
	const wanted = foldText(typed.trim())
	const player = entries.find(({ player }) =>
		[player.id, foldText(player.displayName)].includes(wanted),
	)?.player
	if (!player?.id) throw new OperatorError(`No entrant has the name or id "${typed}".`)
	const match = matches.find(
		(each) => each.round === round && [each.playerA, each.playerB].includes(player.id),
	)
	if (!match) throw new OperatorError(`${player.displayName} has no match in round ${round}.`)

	const { clearedResults } = await operator.call(api.setMatchWinner, {
		params: match,
		body: { playerId: player.id },
	})
	console.log(`${player.displayName} wins match ${match.slot} of round ${round}.`)
	if (clearedResults > 0)
		console.log(`Later results cleared, to be entered again: ${clearedResults}.`)
}

function tournamentAction(name: string, description: string): Command {
	return operatorCommand(name)
		.description(description)
		.argument('<id>', "the tournament's id", anId)
}

const list = operatorCommand('list')
	.description('List the tournaments, with their ids')
	.action((_: unknown, command: Command) =>
		asOperator(command, (operator) =>
			printPages(
				(cursor) => operator.call(api.listTournaments, { query: { cursor } }),
				describe,
				'No tournaments yet.',
			),
		),
	)

const findCharts = operatorCommand('charts')
	.description('List the charts that a tournament can use, with their ids')
	.argument('[title]', "part of a song's title", foldForSearch, '')
	.action((wanted: string, _: unknown, command: Command) =>
		asOperator(command, (operator) =>
			printPages(
				async (cursor) => {
					const { rows, next } = await operator.call(listCharts, {
						query: { cursor, limit: 100 },
					})
					return {
						rows: rows.filter((chart) =>
							foldForSearch(songTitle(chart)).includes(wanted),
						),
						next,
					}
				},
				describeChart,
				'No charts found.',
			),
		),
	)

const show = tournamentAction('show', "Print a tournament's charts, entrants and matches").action(
	async (id: string, _: unknown, command: Command) =>
		print(
			await asOperator(command, (operator) =>
				operator.call(api.getTournament, { params: { id } }),
			),
		),
)

const create = operatorCommand('create')
	.description('Announce a tournament')
	.requiredOption('--name <name>', 'what players see')
	.requiredOption('--charts <ids...>', 'the qualifier charts', someIds)
	.requiredOption('--starts <time>', TIME_HELP, aTime)
	.option('--description <text>', 'rules, prizes or anything else that entrants should read')
	.option('--pad-only', 'count only plays made on a pad')
	.action(async ({ name, charts, starts, description, padOnly }: Details, command: Command) => {
		const body = { name, chartIds: charts, startsAt: starts, description, padOnly }
		console.log(
			describe(
				await asOperator(command, (operator) =>
					operator.call(api.createTournament, { body }),
				),
			),
		)
	})

const edit = tournamentAction('edit', "Change a tournament's details")
	.option('--name <name>', 'what players see')
	.option('--charts <ids...>', 'the qualifier charts, until qualifiers open', someIds)
	.option('--starts <time>', TIME_HELP, aTime)
	.option('--description <text>', 'what entrants should read')
	.option('--pad-only', 'count only plays made on a pad, until qualifiers open')
	.option('--no-pad-only', 'count plays from any device')
	.action(async (id: string, details: Partial<Details>, command: Command) => {
		const { name, charts, starts, description, padOnly } = details
		const body = { name, chartIds: charts, startsAt: starts, description, padOnly }
		const input = { params: { id }, body: requireChanges(body) }
		console.log(
			describe(
				await asOperator(command, (operator) => operator.call(api.editTournament, input)),
			),
		)
	})

const advance = tournamentAction(
	'advance',
	`Move one status on: ${api.TOURNAMENT_STATUSES.join(', ')}`,
)
	.addOption(
		new Option('--from <status>', 'refuse unless this is its status').choices(
			api.TOURNAMENT_STATUSES,
		),
	)
	.action((id: string, options: { from?: api.TournamentStatus }, command: Command) =>
		asOperator(command, async (operator) => {
			const from =
				options.from ?? (await operator.call(api.getTournament, { params: { id } })).status
			await operator.call(api.advanceTournament, { params: { id }, body: { from } })
			const tournament = await operator.call(api.getTournament, { params: { id } })
			console.log(describe(tournament))
			if (tournament.status === 'bracket' && tournament.matches.length === 0)
				console.log(
					'Fewer than two entrants set a score, so there are no matches. Advance again to finish.',
				)
		}),
	)

const cancel = tournamentAction(
	'cancel',
	'Remove a tournament, with its entries and matches',
).action(async (id: string, _: unknown, command: Command) => {
	await asOperator(command, (operator) => operator.call(api.cancelTournament, { params: { id } }))
	console.log('The tournament is cancelled.')
})

const winner = tournamentAction('winner', "Enter a match's winner, or correct it")
	.argument('<round>', 'from 1', aNumber)
	.argument('<player>', "the winner's display name or id")
	.action((id: string, round: number, player: string, _: unknown, command: Command) =>
		asOperator(command, (operator) => enterWinner(operator, id, round, player)),
	)

export const tournamentCommand = new Command('tournament')
	.helpGroup('Operator commands:')
	.description('Create and run tournaments')
for (const command of [list, show, findCharts, create, edit, advance, cancel, winner])
	tournamentCommand.addCommand(command)
