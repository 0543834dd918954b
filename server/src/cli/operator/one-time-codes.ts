import { issueOneTimeCode } from '@rhythm/core/contract/accounts'
import type { Command } from 'commander'
import { asOperator, operatorCommand } from './operator-command'

export const issueCodeCommand = operatorCommand('issue-code')
	.description('Make a one-time code for a player who has forgotten their password')
	.argument('<email>', "the account's e-mail address")
	.action(async (email: string, _: unknown, command: Command) => {
		const issued = await asOperator(command, (operator) =>
			operator.call(issueOneTimeCode, { body: { email } }),
		)
		console.log(`The code for ${issued.displayName} <${issued.email}> is ${issued.code}`)
		console.log('It works once, for 10 minutes, under "Forgot password?" in the app.')
		console.log('Whoever has it can take the account: give it only to its owner.')
	})
