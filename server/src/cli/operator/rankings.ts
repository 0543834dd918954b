import {
	checkRankings,
	type Faults,
	rebuildRankings,
	type RebuildStep,
} from '@rhythm/core/contract/rebuild'
import type { Command } from 'commander'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { OperatorError } from '#platform/refusal'
import type { ApiClient } from '../api-client'
import { asOperator, operatorCommand } from './operator-command'

/** Takes every step, and adds up the faults. */
export async function sweepRankings(
	operator: Pick<ApiClient, 'call'>,
	route: typeof checkRankings | typeof rebuildRankings,
	onStep?: (step: RebuildStep) => void,
): Promise<Faults> {
	const total = { ...NO_FAULTS }
	for (let step: RebuildStep | undefined; ;) {
		const { faults, next } = await operator.call(route, { body: { step } })
		for (const kind of Object.keys(total) as (keyof Faults)[]) total[kind] += faults[kind]
		if (!next) return total
		onStep?.(next)
		step = next
	}
}

/** Ids are spread evenly, so the first digit of one says how far the work has come. */
function progressPrinter(): (step: RebuildStep) => void {
	let printed = ''
	return (step) => {
		const line =
			'afterPlayer' in step
				? `Players: ${Math.floor((parseInt(step.afterPlayer.charAt(0), 16) / 16) * 100)}%`
				: 'Counters…'
		if (line !== printed) console.error((printed = line))
	}
}

export const checkRankingsCommand = operatorCommand('check-rankings')
	.description('Check best scores, XP, awards, ratings and rank counters against the plays')
	.option('--rebuild', 'also rebuild the rows that are wrong. Play goes on meanwhile')
	.action(async ({ rebuild }: { rebuild?: boolean }, command: Command) => {
		const faults = await asOperator(command, (operator) =>
			sweepRankings(operator, rebuild ? rebuildRankings : checkRankings, progressPrinter()),
		)
		const { bests, xp, awards, ratings, counters } = faults
		const tally = `best scores ${bests}, XP ${xp}, awards ${awards}, ratings ${ratings}, counters ${counters}`
		if (!Object.values(faults).some(Boolean)) console.log('Everything agrees with the plays.')
		else if (rebuild) console.log(`Rows rebuilt: ${tally}.`)
		else throw new OperatorError(`Wrong rows: ${tally}. Mend them with --rebuild.`)
	})
