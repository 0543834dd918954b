import assert from 'node:assert/strict'
import { normalize } from 'node:path'
import { setAvatar } from '@rhythm/core/contract/avatar'
import type { Client } from './client'
import { coverPng, formOf } from './pack-files'

/** Gives the picture's name as `storedFiles` lists it. */
export async function giveAvatar(player: Client): Promise<string> {
	const { body } = await player.send(setAvatar, { body: formOf({ avatar: await coverPng() }) })
	assert(body.avatarUrl, body.message)
	return normalize(body.avatarUrl.replace('/media/', ''))
}
