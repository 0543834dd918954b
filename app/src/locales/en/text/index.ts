import alerts from './alerts.json'
import auth from './auth.json'
import awards from './awards.json'
import chat from './chat.json'
import climb from './climb.json'
import common from './common.json'
import compete from './compete.json'
import { errors } from './errors'
import feed from './feed.json'
import friendCode from './friend-code.json'
import friends from './friends.json'
import home from './home.json'
import invitationPage from './invitation-page.json'
import moderation from './moderation.json'
import players from './players.json'
import privacy from './privacy.json'
import rankings from './rankings.json'
import reports from './reports.json'
import results from './results.json'
import scan from './scan.json'
import settings from './settings.json'
import songs from './songs.json'

export const text = {
	alerts,
	auth,
	awards,
	chat,
	climb,
	common,
	compete,
	errors,
	feed,
	friendCode,
	friends,
	home,
	invitationPage,
	moderation,
	players,
	privacy,
	rankings,
	reports,
	results,
	scan,
	settings,
	songs,
}
