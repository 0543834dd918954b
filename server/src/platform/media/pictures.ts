import sharp from 'sharp'
import { Refusal } from '../refusal'

const SIDES = { avatars: 256, covers: 720 }
export type PictureKind = keyof typeof SIDES

const MAX_PIXELS = 50_000_000
const FORMATS: string[] = ['jpeg', 'png', 'webp', 'gif', 'heif']

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false)

/** A square, upright JPEG that keeps nothing of the upload but its pixels. */
export async function toPicture(kind: PictureKind, upload: Buffer, field: string): Promise<Buffer> {
	const unreadable = (): never => {
		const message = `${field}: This is not a whole JPEG, PNG, WebP, GIF or AVIF picture.`
		throw new Refusal(400, 'not_a_picture', message, field)
	}
	const { format, width, height } = await sharp(upload, { limitInputPixels: false })
		.metadata()
		.catch(unreadable)
	if (!FORMATS.includes(format)) unreadable()
	if (width * height > MAX_PIXELS) {
		const message = `${field}: A picture may have at most ${MAX_PIXELS / 1e6} megapixels.`
		throw new Refusal(400, 'picture_too_large', message, field)
	}
	return sharp(upload, { autoOrient: true, failOn: 'error' })
		.resize(SIDES[kind], SIDES[kind])
		.flatten({ background: 'white' })
		.jpeg({ quality: 85 })
		.timeout({ seconds: 10 })
		.toBuffer()
		.catch(unreadable)
}
