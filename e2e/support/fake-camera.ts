import { writeFile } from 'node:fs/promises'
import { type Browser, chromium } from '@playwright/test'
import sharp from 'sharp'
import { launchOptions } from './browser'

const WIDTH = 480
const HEIGHT = 640
const PICTURE = 260
const NO_COLOUR = 128

/** A Chromium whose camera is pointed at the picture. A .y4m file is a text header and raw planes. */
export async function launchWithCameraOn(picture: Buffer, videoFile: string): Promise<Browser> {
	const [left, top] = [(WIDTH - PICTURE) / 2, (HEIGHT - PICTURE) / 2]
	const brightness = await sharp(picture)
		.resize(PICTURE, PICTURE)
		.extend({ left, right: left, top, bottom: top, background: '#333' })
		.removeAlpha()
		.greyscale()
		.raw()
		.toBuffer()
	await writeFile(videoFile, [
		`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
		brightness,
		Buffer.alloc(brightness.length / 2, NO_COLOUR),
	])
	return chromium.launch({
		...launchOptions,
		args: [
			...launchOptions.args,
			'--use-fake-ui-for-media-stream',
			'--use-fake-device-for-media-stream',
			`--use-file-for-fake-video-capture=${videoFile}`,
		],
	})
}
