import { join } from 'node:path'
import { getMe } from '@rhythm/core/contract/accounts'
import getPort from 'get-port'
import { expect, test } from 'vitest'
import { startCli } from '#test/cli'
import { useServer } from '#test/use-server'

const server = await useServer()
const { DATA_DIR } = server.platform.settings
const player = await server.player({ displayName: 'Mika' })

const run = (args, env) =>
	startCli(args, { DATA_DIR, PORT: new URL(server.url).port, ...env }).ended
const grant = (args, env) => run(['grant-moderator', ...args], env)

test('grants the role with the kept token, and says whose account it is', async () => {
	const { code, stdout } = await grant([player.email.toUpperCase()])
	expect(code).toBe(0)
	expect(stdout).toContain(`Mika <${player.email}> is now a moderator.`)
	expect(stdout).toContain('unconfirmed')
	expect((await player.call(getMe)).role).toBe('moderator')
})

test('takes the role away again', async () => {
	expect((await run(['revoke-moderator', player.email])).stdout).toContain('is not a moderator')
	expect((await player.call(getMe)).role).toBe('player')
})

test.each([
	['an unknown account', ['nobody@example.com'], {}, /No such account/],
	['a wrong token', [player.email], { OPERATOR_TOKEN: 'wrong' }, /^OPERATOR_TOKEN is not/],
	['no token', [player.email], { DATA_DIR: join(DATA_DIR, 'other') }, /Set OPERATOR_TOKEN/],
	['a stopped server', [player.email], { PORT: String(await getPort()) }, /Is it running/],
	['a bad address', [player.email, '--url', 'localhost:1'], {}, /must start with http/],
])('names the mistake: %s', async (_, args, env, message) => {
	const { code, stderr } = await grant(args, env)
	expect(code).toBe(1)
	expect(stderr).toMatch(message)
	expect(stderr).not.toContain('    at ')
})
