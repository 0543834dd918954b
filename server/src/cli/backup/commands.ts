import { createWriteStream, existsSync, rmSync } from 'node:fs'
import { rename, stat } from 'node:fs/promises'
import { dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { takeBackup } from '@rhythm/core/contract/backup'
import { Command } from 'commander'
import { flush } from '#platform/flush'
import { OperatorError } from '#platform/refusal'
import { loadSettings } from '#platform/settings'
import type { ApiClient } from '../api-client'
import { asOperator, operatorCommand } from '../operator/operator-command'
import { restoreBackup } from './restore'

/** The file appears under its name only once it is whole and on the disk. */
export async function saveBackup(operator: ApiClient, file: string): Promise<void> {
	if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`)
	const archive = await operator.download(takeBackup)
	const draft = `${file}.${process.pid}.partial`
	try {
		await pipeline(archive, createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true }))
		await rename(draft, file)
		await flush(dirname(file))
	} catch (error) {
		throw new OperatorError(`The backup was not saved: ${(error as Error).message}`)
	} finally {
		rmSync(draft, { force: true })
	}
}

export const backupCommand = operatorCommand('backup')
	.description('Save one snapshot of the database and the stored files')
	.argument('<file>', 'a new file, such as backup.tar.gz')
	.action(async (file: string, _, command: Command) => {
		await asOperator(command, (operator) => saveBackup(operator, file))
		console.log(`Saved ${file} (${((await stat(file)).size / 1e6).toFixed(1)} MB).`)
	})

export const restoreCommand = new Command('restore')
	.description(
		'Fill a new DATA_DIR, and DATABASE_URL if it is set, from a backup of either engine',
	)
	.argument('<file>', 'what `backup` saved')
	.action(async (file: string) => {
		const { tables, files, takenAt } = await restoreBackup(loadSettings(process.env), file)
		const rows = Object.values(tables).reduce((sum, count) => sum + count, 0)
		console.log(`Restored ${rows} rows and ${files.length} files, as of ${takenAt}.`)
	})
