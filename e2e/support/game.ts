import { expect, type Page } from '@playwright/test'
import { tidyCode } from '@rhythm/core/rules/sign-in-code'

/** The code on the stand-in's sign-in screen. */
export async function shownCode(game: Page): Promise<string> {
	const code = game.getByRole('status', { name: 'Sign-in code' })
	await expect(code).toBeVisible()
	return tidyCode(await code.innerText())
}

/** Takes the stand-in from its first screen to its sign-in screen, and gives the code there. */
export async function switchOn(
	game: Page,
	playedWith: 'Pad' | 'Keyboard' | 'Touch' = 'Pad',
	place: 'Home' | 'Arcade' = 'Home',
): Promise<string> {
	await game.getByLabel(playedWith).check()
	await game.getByLabel(place).check()
	await game.getByRole('button', { name: 'Switch on' }).click()
	return shownCode(game)
}

export async function playSong(game: Page, title: string, score: number): Promise<void> {
	await game.getByRole('button', { name: title }).click()
	await game.getByLabel('Score').fill(String(score))
	await game.getByRole('button', { name: 'Submit score' }).click()
	await expect(game.getByText(`${score.toLocaleString('en')} on ${title}`)).toBeVisible()
}
