import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { Command, InvalidArgumentError } from 'commander'
import { z } from 'zod'
import { OperatorError } from '#platform/refusal'
import { parseEnvironment, SECRET_FILES } from '#platform/settings'
import { ApiClient, ApiRefusal } from '../api-client'
import { localUrl } from '../local-url'

const HELP = `
The server must be running. The token is OPERATOR_TOKEN, or else the one kept in DATA_DIR.`

/** A command that acts on a running server. Its action does the work inside `asOperator`. */
export function operatorCommand(name: string): Command {
	return new Command(name)
		.helpGroup('Operator commands:')
		.option('--url <address>', "the server's address (default: from HOST and PORT)", webAddress)
		.addHelpText('after', HELP)
		.showHelpAfterError()
}

export async function asOperator<Result>(
	command: Command,
	work: (operator: ApiClient) => Promise<Result>,
): Promise<Result> {
	const { HOST, PORT, DATA_DIR, OPERATOR_TOKEN } = parseEnvironment(process.env)
	const { url = localUrl(HOST, PORT) } = command.opts<{ url?: string }>()
	const tokenFile = join(DATA_DIR, SECRET_FILES.OPERATOR_TOKEN)
	try {
		return await work(new ApiClient(url, OPERATOR_TOKEN ?? readToken(tokenFile)))
	} catch (error) {
		if (!(error instanceof ApiRefusal && error.status === 401)) throw error
		const token = OPERATOR_TOKEN ? 'OPERATOR_TOKEN' : `The token in ${tokenFile}`
		throw new OperatorError(`${token} is not the operator token of the server at ${url}.`)
	}
}

function readToken(file: string): string {
	try {
		return readFileSync(file, 'utf8').trim()
	} catch (error) {
		const { code } = error as NodeJS.ErrnoException
		throw new OperatorError(
			`Cannot read ${file} (${code}). Set OPERATOR_TOKEN, or set DATA_DIR to the server's folder.`,
		)
	}
}

function webAddress(typed: string): string {
	const address = z.url({ protocol: /^https?$/ }).safeParse(typed).data
	if (!address) throw new InvalidArgumentError('It must start with http:// or https://.')
	return address
}
