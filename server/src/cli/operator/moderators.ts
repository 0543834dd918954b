import { grantModerator, revokeModerator } from '@rhythm/core/contract/accounts'
import type { Command } from 'commander'
import { asOperator, operatorCommand } from './operator-command'

export const grantModeratorCommand = operatorCommand('grant-moderator')
	.description('Give an account the moderator role')
	.argument('<email>', "the account's e-mail address")
	.action(async (email: string, _: unknown, command: Command) => {
		const account = await asOperator(command, (operator) =>
			operator.call(grantModerator, { body: { email } }),
		)
		console.log(`${account.displayName} <${account.email}> is now a moderator.`)
		if (!account.emailConfirmed) {
			console.log('That address is unconfirmed: check that this is the player you meant.')
		}
	})

export const revokeModeratorCommand = operatorCommand('revoke-moderator')
	.description('Take the moderator role from an account')
	.argument('<email>', "the account's e-mail address")
	.action(async (email: string, _: unknown, command: Command) => {
		const account = await asOperator(command, (operator) =>
			operator.call(revokeModerator, { body: { email } }),
		)
		console.log(`${account.displayName} <${account.email}> is not a moderator now.`)
	})
