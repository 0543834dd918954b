import accounts from './accounts.json'
import compete from './compete.json'
import general from './general.json'
import packs from './packs.json'
import social from './social.json'

export const errors = {
	...accounts,
	...compete,
	...general,
	...packs,
	...social,
}
