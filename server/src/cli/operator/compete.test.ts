import { createSignInCode } from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { startCli } from '#test/cli'
import { Client } from '#test/client'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'
import { aTime } from './arguments'

const server = await useServer()
const { DATA_DIR } = server.platform.settings
const [one, two] = await server.charts(8, 9)
const env = { DATA_DIR, PORT: new URL(server.url).port, TZ: 'Asia/Tokyo' }
const run = (...args) => startCli(args, env).ended
const idIn = ({ stdout }) => /[\da-f-]{36}/.exec(stdout)[0]
// Each command starts a process that compiles the server.
const SLOW = { timeout: 180_000 }

test('a tournament is created, edited and advanced', SLOW, async () => {
	expect(idIn(await run('tournament', 'charts', 'song 2'))).toBe(two.id)
	const created = await run(
		'tournament',
		'create',
		'--name',
		'Cup',
		'--charts',
		`${one.id}, ${two.id}`,
		'--starts',
		'2030-05-01 18:00',
	)
	expect(created.stdout).toContain('Cup: announced, starts 2030-05-01T09:00:00.000Z')
	await run('tournament', 'edit', idIn(created), '--name', 'Spring Cup')
	expect((await run('tournament', 'advance', idIn(created))).stdout).toContain(
		'Spring Cup: registration',
	)
})

test('a winner is entered by name, and a wrong name or round is named', SLOW, async () => {
	const players = [
		await server.player({ displayName: 'Mika' }),
		await server.player({ displayName: 'Noor' }),
	]
	const cup = await TestTournament.inQualifiers(server, [one.id], players)
	for (const player of players) await (await server.game(player)).play(one.id, 5)
	await cup.advance()
	const enter = (round, name) => run('tournament', 'winner', cup.params.id, round, name)
	const [stranger, late] = await Promise.all([
		enter('1', 'Nobody'),
		enter('2', 'Noor'),
		enter('1', 'noor'),
	])
	expect(stranger).toMatchObject({ code: 1, stderr: 'No entrant has the name or id "Nobody".\n' })
	expect(late.stderr).toBe('Noor has no match in round 2.\n')
	expect((await run('tournament', 'show', cup.params.id)).stdout).toContain(
		'Mika v Noor, won by Noor',
	)
})

test('an arcade gets an event, and a machine whose token can be revoked', SLOW, async () => {
	const id = idIn(
		await run(
			'arcade',
			'add',
			'--name',
			'Pier',
			'--country',
			'us',
			'--region',
			'us-ca',
			'--lat',
			'37.7',
			'--lng',
			'-122.4',
		),
	)
	const [added] = await Promise.all([
		run('arcade', 'add-machine', id, '--name', 'Left', '--game-type', 'pad'),
		run('arcade', 'add-event', id, '--title', 'Free play', '--starts', '2999-01-01T10:00Z'),
	])
	const machine = new Client(server.url, added.stdout.trim().split(' ').at(-1))
	expect((await machine.send(createSignInCode)).status).toBe(201)
	await run('arcade', 'revoke-machine', idIn(added))
	expect((await machine.send(createSignInCode)).status).toBe(401)
	expect((await run('arcade', 'show', id)).stdout).toContain(
		'Free play: 2999-01-01T10:00:00.000Z',
	)
})

test.each(['2030-02-30 18:00', '2030-05-01', '2030-05-01 25:00', 'tomorrow'])(
	'"%s" is not a time',
	(typed) => {
		expect(() => aTime(typed)).toThrow('a date and a time')
	},
)
