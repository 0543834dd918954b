import * as api from '@rhythm/core/contract/arcades'
import { GAME_TYPES, type GameType } from '@rhythm/core/contract/fields'
import { registerDevice } from '@rhythm/core/contract/game-sign-in'
import type { RouteInput } from '@rhythm/core/contract/route'
import { Command, Option } from 'commander'
import { anId, aNumber, aTime, requireChanges, TIME_HELP } from './arguments'
import { asOperator, operatorCommand } from './operator-command'
import { printPages } from './print-pages'

const REGION_HELP = 'ISO 3166-2, such as US-CA; needed where the country has regions'

interface MachineOptions {
	name: string
	model?: string
	gameType: GameType
}

function describe({ id, name, country, region }: Omit<api.ListedArcade, 'machineCount'>): string {
	return `${id}  ${name} (${region || country})`
}

function actionOn(thing: string, name: string, description: string): Command {
	return operatorCommand(name)
		.description(description)
		.argument(`<${thing}-id>`, `the ${thing}'s id`, anId)
}

const list = operatorCommand('list')
	.description('List the arcades, with their ids')
	.argument('[name]', 'any part of a name')
	.action((search: string | undefined, _: unknown, command: Command) =>
		asOperator(command, (operator) =>
			printPages(
				(cursor) => operator.call(api.listArcades, { query: { search, cursor } }),
				describe,
				'No arcades found.',
			),
		),
	)

const show = actionOn('arcade', 'show', "Print an arcade's machines and upcoming events").action(
	async (id: string, _: unknown, command: Command) => {
		const arcade = await asOperator(command, (operator) =>
			operator.call(api.getArcade, { params: { id } }),
		)
		console.log(describe(arcade))
		if (arcade.address) console.log(arcade.address)
		for (const { id, name, gameType, online } of arcade.machines)
			console.log(`Machine ${id}  ${name}: ${gameType}, ${online ? 'online' : 'offline'}`)
		for (const { id, title, startsAt } of arcade.events)
			console.log(`Event ${id}  ${title}: ${startsAt}`)
	},
)

const add = operatorCommand('add')
	.description('Add an arcade')
	.requiredOption('--name <name>', 'what players see')
	.requiredOption('--country <code>', 'ISO 3166-1, such as US')
	.option('--region <code>', REGION_HELP)
	.option('--address <text>', 'the street address')
	.requiredOption('--lat <degrees>', 'latitude', aNumber)
	.requiredOption('--lng <degrees>', 'longitude', aNumber)
	.action(async (body: RouteInput<typeof api.createArcade>['body'], command: Command) => {
		const { id } = await asOperator(command, (operator) =>
			operator.call(api.createArcade, { body }),
		)
		console.log(`Added arcade ${id}`)
	})

const edit = actionOn('arcade', 'edit', "Correct an arcade's details")
	.option('--name <name>', 'what players see')
	.option('--country <code>', 'ISO 3166-1, such as US')
	.option('--region <code>', REGION_HELP)
	.option('--address <text>', 'the street address; "" removes it')
	.option('--lat <degrees>', 'latitude', aNumber)
	.option('--lng <degrees>', 'longitude', aNumber)
	.action(
		async (
			id: string,
			options: RouteInput<typeof api.editArcade>['body'],
			command: Command,
		) => {
			const { name, country, region, address, lat, lng } = options
			const body = requireChanges({ name, country, region, address, lat, lng })
			const arcade = await asOperator(command, (operator) =>
				operator.call(api.editArcade, { params: { id }, body }),
			)
			console.log(describe(arcade))
		},
	)

const remove = actionOn('arcade', 'remove', 'Remove an arcade, and revoke its machines').action(
	async (id: string, _: unknown, command: Command) => {
		await asOperator(command, (operator) => operator.call(api.removeArcade, { params: { id } }))
		console.log('The arcade is removed. Plays made there still count.')
	},
)

const addMachine = actionOn('arcade', 'add-machine', 'Add a machine, and print its token')
	.requiredOption('--name <name>', 'what players see when they sign in')
	.option('--model <model>', "the cabinet's model")
	.addOption(
		new Option('--game-type <type>', 'what it is played with')
			.choices(GAME_TYPES)
			.makeOptionMandatory(),
	)
	.action(
		async (arcadeId: string, { name, model, gameType }: MachineOptions, command: Command) => {
			const body = { name, model, gameType, arcadeId, locationType: 'arcade' as const }
			const { id, token } = await asOperator(command, (operator) =>
				operator.call(registerDevice, { body }),
			)
			console.log(`Added machine ${id}\nIts token, shown only now: ${token}`)
		},
	)

const revokeMachine = actionOn('machine', 'revoke-machine', "Revoke a machine's token").action(
	async (id: string, _: unknown, command: Command) => {
		await asOperator(command, (operator) =>
			operator.call(api.revokeMachine, { params: { id } }),
		)
		console.log('The token is revoked, and nobody is signed in on the machine.')
	},
)

const addEvent = actionOn('arcade', 'add-event', 'Add an upcoming event')
	.requiredOption('--title <title>', 'what players see')
	.requiredOption('--starts <time>', TIME_HELP, aTime)
	.action(
		async (
			id: string,
			{ title, starts }: { title: string; starts: string },
			command: Command,
		) => {
			const input = { params: { id }, body: { title, startsAt: starts } }
			const event = await asOperator(command, (operator) =>
				operator.call(api.createArcadeEvent, input),
			)
			console.log(`Added event ${event.id}, starting ${starts}`)
		},
	)

const removeEvent = actionOn('event', 'remove-event', 'Remove an event').action(
	async (id: string, _: unknown, command: Command) => {
		await asOperator(command, (operator) =>
			operator.call(api.removeArcadeEvent, { params: { id } }),
		)
		console.log('The event is removed.')
	},
)

export const arcadeCommand = new Command('arcade')
	.helpGroup('Operator commands:')
	.description('Add arcades, their machines and their events')
for (const command of [
	list,
	show,
	add,
	edit,
	remove,
	addMachine,
	revokeMachine,
	addEvent,
	removeEvent,
])
	arcadeCommand.addCommand(command)
