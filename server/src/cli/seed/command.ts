import { type FileHandle, open } from 'node:fs/promises'
import { Command, InvalidArgumentError } from 'commander'
import { openPlatform } from '#platform/platform'
import { OperatorError } from '#platform/refusal'
import { loadSettings } from '#platform/settings'
import { seedWorld } from './seed-world'

const MAX_PLAYERS = 5_000_000
const OWNER_ONLY = 0o600

function playerCount(typed: string): number {
	const count = Number(typed.replace(/[,_](?=\d{3})/g, ''))
	if (Number.isInteger(count) && count >= 1 && count <= MAX_PLAYERS) return count
	throw new InvalidArgumentError(`It must be a whole number from 1 to ${MAX_PLAYERS}.`)
}

/** Opened first and left as it is, so that a bad path costs no seeding and a refusal no tokens. */
async function openTokenFile(path: string): Promise<FileHandle> {
	return open(path, 'a', OWNER_ONLY).catch((error: Error) => {
		throw new OperatorError(`--tokens cannot be written: ${error.message}`)
	})
}

async function writeTokens(file: FileHandle, tokens: string[]): Promise<void> {
	// It may be a pipe or a terminal.
	if ((await file.stat()).isFile()) {
		await file.chmod(OWNER_ONLY)
		await file.truncate()
	}
	await file.writeFile(`${tokens.join('\n')}\n`)
}

export const seedCommand = new Command('seed')
	.description('Fill an empty database with a generated world')
	.requiredOption('--players <count>', 'how many players to generate', playerCount)
	.requiredOption('--tokens <file>', 'where to write session tokens of the first 2,000 players')
	.action(async ({ players, tokens }: { players: number; tokens: string }) => {
		const settings = loadSettings(process.env)
		const tokenFile = await openTokenFile(tokens)
		const platform = await openPlatform(settings)
		const onProgress = (message: string): void =>
			console.error(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`)
		try {
			const world = await seedWorld(platform, { players, onProgress })
			await writeTokens(
				tokenFile,
				world.players.map(({ token }) => token),
			)
			onProgress(`Done. The sessions of the first ${world.players.length} are in ${tokens}`)
		} finally {
			await tokenFile.close()
			await platform.close()
		}
	})
