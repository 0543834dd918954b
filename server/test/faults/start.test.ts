import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { getMe } from '@rhythm/core/contract/accounts'
import getPort from 'get-port'
import pg from 'pg'
import { expect, test } from 'vitest'
import { startCli } from '../cli'
import { useRig } from './rig'

const rig = await useRig()

/** It must fail with one line, and so with no stack. */
async function complaintOf(args, settings) {
	const { code, stderr } = await startCli(args, { PORT: '0', ...settings }).ended
	expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(/^.+\n$/) })
	return stderr
}

test('a second process on the embedded folder is refused, and the first goes on', async () => {
	const settings = await rig.storage('embedded')
	const player = await (await rig.serve(settings)).player()
	const seed = ['seed', '--players', '5', '--tokens', join(settings.DATA_DIR, 'tokens')]
	for (const complaint of await Promise.all(
		[['serve'], seed].map((args) => complaintOf(args, settings)),
	))
		expect(complaint).toContain(
			`Another process is using the embedded database in ${settings.DATA_DIR}`,
		)
	expect((await player.call(getMe)).id).toBe(player.id)
})

const onPostgres = await rig.storage('postgres')
const urlWith = (parts) => Object.assign(new URL(onPostgres.DATABASE_URL), parts).href

async function withoutRights() {
	const client = new pg.Client(rig.postgres.url)
	await client.connect()
	await client.query(`create role visitor login password 'visitor'`).finally(() => client.end())
	return { DATABASE_URL: urlWith({ username: 'visitor', password: 'visitor' }) }
}

async function damagedFolder() {
	const { DATA_DIR } = await rig.storage('embedded')
	rmSync(join(DATA_DIR, 'database/global'), { recursive: true })
	mkdirSync(join(DATA_DIR, 'database/global'))
	return { DATA_DIR, DATABASE_URL: '' }
}

function fileForFolder() {
	const DATA_DIR = join(onPostgres.DATA_DIR, 'file')
	writeFileSync(DATA_DIR, '')
	return { DATA_DIR }
}

const nobodyListening = async () => ({
	DATABASE_URL: urlWith({ port: await getPort({ host: '127.0.0.1' }) }),
})

test.for([
	['a bad number', () => ({ PORT: 'http' }), /^PORT must be a whole number/],
	['a port in use', () => ({ PORT: new URL(rig.postgres.url).port }), /^Cannot listen on/],
	['a file as the folder', fileForFolder, /^DATA_DIR cannot be used/],
	['a damaged embedded database', damagedFolder, /^The embedded database in .+ cannot be opened/],
	[
		'a malformed address',
		() => ({ DATABASE_URL: 'postgres://127.0.0.1:port/x' }),
		/^DATABASE_URL/,
	],
	['no database there', nobodyListening, /^DATABASE_URL cannot be reached: .*ECONNREFUSED/],
	[
		'no database there, with workers',
		async () => ({ ...(await nobodyListening()), WORKERS: '3' }),
		/^DATABASE_URL cannot be reached/,
	],
	[
		'a wrong password',
		() => ({ DATABASE_URL: urlWith({ password: 'wrong' }) }),
		/^DATABASE_URL cannot be reached: password authentication failed/,
	],
	['a role without rights', withoutRights, /^DATABASE_URL .*permission denied/],
])('%s gives a plain message at start', async ([, settingsOf, message]) => {
	expect(await complaintOf(['serve'], { ...onPostgres, ...(await settingsOf()) })).toMatch(
		message,
	)
})
