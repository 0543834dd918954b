import { alerts } from './alerts'
import { auth } from './auth'
import { awards } from './awards'
import { chat } from './chat'
import { common } from './common'
import { compete } from './compete'
import { errors } from './errors'
import { feed } from './feed'
import { fieldProblems } from './field-problems'
import { friends } from './friends'
import { home } from './home'
import { moderation } from './moderation'
import { players } from './players'
import { privacy } from './privacy'
import { rankings } from './rankings'
import { reports } from './reports'
import { scan } from './scan'
import { settings } from './settings'
import { songs } from './songs'

export const ja = {
	alerts,
	auth,
	awards,
	chat,
	common,
	compete,
	errors,
	feed,
	fieldProblems,
	friends,
	home,
	moderation,
	players,
	privacy,
	rankings,
	reports,
	scan,
	settings,
	songs,
}
