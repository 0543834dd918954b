import { type ChildProcess, spawn } from 'node:child_process'
import { CLI } from './cli'
import { World } from './world'

const SECRETS = { OPERATOR_TOKEN: 'operator-token-for-tests', GAME_KEY: 'game-key-for-tests' }

interface LogLine {
	level: number
	pid: number
	msg: string
}

/** `rhythm-companion serve` as a process of its own, on a free loopback port. */
export class ServeProcess extends World {
	private constructor(
		url: string,
		readonly env: Record<string, string>,
		readonly child: ChildProcess,
		readonly output: string[],
		/** Resolves to the exit code, which is null after a kill. */
		readonly exited: Promise<number | null>,
	) {
		super(url, SECRETS)
	}

	static async start(settings: Record<string, string>): Promise<ServeProcess> {
		const env = { PORT: '0', FLOOD_LIMITS: 'off', ...SECRETS, ...settings }
		const child = spawn(process.execPath, [...CLI, 'serve'], { env })
		const exited = new Promise<number | null>((resolve) => child.on('close', resolve))
		const output: string[] = []
		for (const stream of [child.stdout, child.stderr])
			stream.setEncoding('utf8').on('data', (text: string) => output.push(text))

		const url = await new Promise<string>((resolve, reject) => {
			child.stdout.on('data', function findAddress() {
				const address = /listening at (http:[^"]+)"/.exec(output.join(''))?.[1]
				if (!address) return
				child.stdout.off('data', findAddress)
				resolve(address)
			})
			void exited.then(() => reject(new Error(`It did not start: ${output.join('')}`)))
		})
		return new ServeProcess(url, { ...env, PORT: new URL(url).port }, child, output, exited)
	}

	get log(): LogLine[] {
		const lines = this.output.join('').match(/^\{.*\}(?=\n)/gm) ?? []
		return lines.map((line) => JSON.parse(line) as LogLine)
	}

	/** What it logged as its own fault. */
	get errors(): LogLine[] {
		return this.log.filter(({ level }) => level >= 50)
	}

	end(signal: NodeJS.Signals): Promise<number | null> {
		this.child.kill(signal)
		return this.exited
	}
}
