import { Command } from 'commander'
import { OperatorError } from '#platform/refusal'
import manifest from '../../../package.json' with { type: 'json' }
import { backupCommand, restoreCommand } from './backup/commands'
import { demoCommand } from './demo/demo'
import { arcadeCommand } from './operator/arcades'
import { grantModeratorCommand, revokeModeratorCommand } from './operator/moderators'
import { issueCodeCommand } from './operator/one-time-codes'
import { importPackCommand, listPacksCommand, withdrawPackCommand } from './operator/packs'
import { checkRankingsCommand } from './operator/rankings'
import { tournamentCommand } from './operator/tournaments'
import { seedCommand } from './seed/command'
import { serveCommand } from './serve'

const program = new Command('rhythm-companion')
	.description('The server of the Rhythm Companion app')
	.version(manifest.version)
	.addCommand(serveCommand)
	.addCommand(demoCommand)
	.addCommand(seedCommand)
	.addCommand(restoreCommand)
	.addCommand(arcadeCommand)
	.addCommand(backupCommand)
	.addCommand(checkRankingsCommand)
	.addCommand(grantModeratorCommand)
	.addCommand(importPackCommand)
	.addCommand(listPacksCommand)
	.addCommand(withdrawPackCommand)
	.addCommand(issueCodeCommand)
	.addCommand(revokeModeratorCommand)
	.addCommand(tournamentCommand)

try {
	await program.parseAsync()
} catch (error) {
	if (!(error instanceof OperatorError)) throw error
	program.error(error.message)
}
