import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'

// A dance pad's four arrows on Android's 108-unit icon grid, with the top one lit.
const GROUND = '#19181C'
const ARROW = 'M45 36l9-9 9 9M54 28v16'
const ARROW_WIDTH = 5.5
const ARROWS = [0, 90, 180, 270].map((turn) => ({ turn, colour: turn ? '#887BFF' : '#57E9C9' }))

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="12 12 84 84">
${ARROWS.map(
	({ turn, colour }) =>
		`<path d="${ARROW}" transform="rotate(${turn} 54 54)" fill="none" stroke="${colour}"
			stroke-width="${ARROW_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`,
).join('')}</svg>`

const vectorDrawable = `<!-- Drawn by scripts/draw-icon.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${ARROWS.map(
	({ turn, colour }) =>
		`    <group android:pivotX="54" android:pivotY="54" android:rotation="${turn}">
        <path android:pathData="${ARROW}" android:strokeColor="${colour}"
            android:strokeWidth="${ARROW_WIDTH}" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>`,
).join('\n')}
</vector>
`

await writeFile('android/app/src/main/res/drawable/icon_arrows.xml', vectorDrawable)
// The App Store refuses an icon with an alpha channel.
await sharp(Buffer.from(svg))
	.flatten({ background: GROUND })
	.toFile('ios/RhythmCompanion/Images.xcassets/AppIcon.appiconset/icon.png')
