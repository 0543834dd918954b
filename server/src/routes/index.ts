import { accountRoutes } from './accounts'
import { arcadeRoutes } from './arcades'
import type { Edge } from './edge/edge'
import { gameSignInRoutes } from './game-sign-in'
import { libraryRoutes } from './library'
import { rebuildRoutes } from './rebuild'
import { serverInfoRoutes } from './server-info'

export const TOPICS: ((edge: Edge) => void | Promise<void>)[] = [
	accountRoutes,
	arcadeRoutes,
	gameSignInRoutes,
	libraryRoutes,
	rebuildRoutes,
	serverInfoRoutes,
]
