import { z } from 'zod'
import { me } from './accounts'
import { pictureFile } from './media'
import { route } from './route'

export const setAvatar = route({
	method: 'PUT',
	path: '/me/avatar',
	summary: 'Change your picture. It is cropped to a square, and only its pixels are kept',
	access: ['session'],
	form: z.object({ avatar: pictureFile }),
	answers: { 200: me },
})

export const removeAvatar = route({
	method: 'DELETE',
	path: '/me/avatar',
	summary: 'Remove your picture',
	access: ['session'],
	answers: { 200: me },
})
