import type { Page } from '@playwright/test'
import type { Route } from '@rhythm/core/contract/route'
import type { TestServer } from '../../server/test/server'
import type { Player } from '../../server/test/world'
import type { Guide } from '../tour/guide'

export interface Scene {
	server: TestServer
	app: Page
	guide: Guide
}

/** One control that writes. */
export interface Control<World> {
	testID: string | RegExp
	/** Its test id as the source writes it, where that is computed. */
	source?: string
	/** Leads from where the last control left the app to this one. */
	reach?: (scene: Scene & World) => Promise<unknown>
	asksFirst?: boolean
	sends: Route | 'message.send'
	/** How it gets over a lost answer, where that is not by the toast's Retry. */
	recovers?: 'alone' | 'pressedAgain'
	/** The toast that reports its success. */
	says?: string
	/** What must hold afterwards, on the screen or on the server. */
	check?: (scene: Scene & World) => Promise<unknown>
}

/** Controls that one app visits in order, since opening an app costs more than a control. */
export interface Journey<World = object> {
	name: string
	/** Without `me`, the app starts signed out. */
	setUp(server: TestServer): Promise<World & { me?: Player }>
	controls: Control<World>[]
}

export function journey<World extends object>(definition: Journey<World>): Journey {
	return definition as unknown as Journey
}
