import { expect, type Locator, type Page } from '@playwright/test'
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

export async function submitScore(game: Page, score: number): Promise<void> {
	await game.getByLabel('Score').fill(String(score))
	await game.getByRole('button', { name: 'Submit score' }).click()
}

/** Opens a file that holds one chart, and gives that chart's button. */
export async function openChartFile(game: Page, text: string): Promise<Locator> {
	await expect(game.getByText('Welcome')).toBeVisible()
	const file = { name: 'song.sm', mimeType: '', buffer: Buffer.from(text) }
	await game.getByLabel('Play a chart file').setInputFiles(file)
	return game.getByRole('group', { name: 'Charts in the file' }).getByRole('button')
}

export async function playSong(game: Page, title: string, score: number): Promise<void> {
	await game.getByRole('button', { name: title }).click()
	await submitScore(game, score)
	await expect(game.getByText(`${score.toLocaleString('en')} on ${title}`)).toBeVisible()
}
