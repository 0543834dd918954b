import type { Live } from '#live/index'
import { accountRoutes } from './accounts'
import { activityRoutes } from './activity'
import { alertRoutes } from './alerts'
import { arcadeRoutes } from './arcades'
import { avatarRoutes } from './avatar'
import { backupRoutes } from './backup'
import { chatRoutes } from './chat'
import { climbRoutes } from './climb'
import type { Edge } from './edge/edge'
import { friendRoutes } from './friends'
import { gameSignInRoutes } from './game-sign-in'
import { libraryRoutes } from './library'
import { mediaRoutes } from './media'
import { packFileRoutes } from './pack-files'
import { packSharingRoutes } from './pack-sharing'
import { playerRoutes } from './players'
import { playRoutes } from './plays'
import { presenceRoutes } from './presence'
import { rankHistoryRoutes } from './rank-history'
import { rankingRoutes } from './rankings'
import { rebuildRoutes } from './rebuild'
import { reportRoutes } from './reports'
import { resultRoutes } from './results'
import { serverInfoRoutes } from './server-info'
import { tournamentRoutes } from './tournaments'

export const TOPICS: ((edge: Edge, live: Live) => void | Promise<void>)[] = [
	accountRoutes,
	activityRoutes,
	alertRoutes,
	arcadeRoutes,
	avatarRoutes,
	backupRoutes,
	chatRoutes,
	climbRoutes,
	friendRoutes,
	gameSignInRoutes,
	libraryRoutes,
	mediaRoutes,
	packFileRoutes,
	packSharingRoutes,
	playerRoutes,
	playRoutes,
	presenceRoutes,
	rankHistoryRoutes,
	rankingRoutes,
	rebuildRoutes,
	reportRoutes,
	resultRoutes,
	serverInfoRoutes,
	tournamentRoutes,
]
