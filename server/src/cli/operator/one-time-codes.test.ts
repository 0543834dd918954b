import { resetPassword } from '@rhythm/core/contract/accounts'
import { expect, test } from 'vitest'
import { startCli } from '#test/cli'
import { useServer } from '#test/use-server'

const server = await useServer({ sendMail: undefined })
const { DATA_DIR } = server.platform.settings
const issue = (email) =>
	startCli(['issue-code', email], { DATA_DIR, PORT: new URL(server.url).port }).ended

test('prints a code that resets the password, and says whose account it is', async () => {
	const { id } = await server.player({ displayName: 'Mika', email: 'mika@example.com' })
	const { stdout } = await issue('MIKA@example.com')
	const [, code] = /Mika <mika@example.com> is (\d{8})$/m.exec(stdout)
	const body = { email: 'mika@example.com', code, password: 'remembered now' }
	expect((await server.guest.call(resetPassword, { body })).user.id).toBe(id)
})

test('names an unknown account', async () => {
	expect(await issue('nobody@example.com')).toMatchObject({
		code: 1,
		stderr: expect.stringContaining('No such account'),
	})
})
