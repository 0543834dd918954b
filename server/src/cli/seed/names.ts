import { foldText } from '@rhythm/core/rules/text'
import type { Random } from './random'

/** A handle is a word of each list. None is longer than 7 letters, which leaves room for a number. */
interface Vocabulary {
	first: string[]
	second: string[]
	joints: string[]
}

function vocabulary(first: string, second: string, joints: string[]): Vocabulary {
	return { first: first.split(' '), second: second.split(' '), joints }
}

const ENGLISH = vocabulary(
	'Neon Turbo Lunar Pixel Velvet Hyper Cosmic Silent Rapid Mellow Frosty Golden Violet Retro ' +
		'Solar Misty Lucky Sleepy Chrome Amber Nimble Polar Static Cherry Cobalt Dizzy Feral Jade ' +
		'Lofi Mint Nova Offbeat Peach Quartz Rogue Sugar Tidal Ultra Vivid Wild Zero Acid Brisk ' +
		'Coral Disco Ember Fuzzy Glitch Honey Indigo Jazzy Laser Maple Night Onyx Prism Ruby Storm',
	'Fox Step Comet Otter Arrow Tempo Moth Heron Combo Drift Pulse Koala Riff Lynx Echo Waffle ' +
		'Spark Panda Groove Finch Rush Noodle Orbit Gecko Beat Raven Sprint Mochi Flare Badger ' +
		'Stream Wisp Tiger Chord Bunny Dash Falcon Hop Jelly Kick Lemur Mango Newt Owl Pigeon ' +
		'Quill Roll Socks Toast Viper Whale Yeti Zebra Bass Cactus Dingo Feet Ghost Heel Jump',
	['', '', '', ' ', '_', '.'],
)
const JAPANESE = vocabulary(
	'ほし そら ゆき 夜空 さくら 月光 あおい 電光 もち 虹色 はやて こはく',
	'うさぎ ねこ ステップ きつね ビート だんご ペンギン 旋律 つばめ リズム',
	['', 'の'],
)
const KOREAN = vocabulary(
	'달빛 번개 새벽 푸른 별빛 구름 민트 질주 노을 은하',
	'토끼 고양이 발판 여우 박자 수달 리듬 펭귄 만두 참새',
	['', ' '],
)
const CHINESE = vocabulary(
	'星光 疾风 月下 霓虹 青空 闪电 薄荷 流云 极光 微光',
	'舞者 熊猫 节拍 狐狸 旋律 汤圆 飞鱼 音符 白鹤 小鹿',
	['', '的'],
)
const CYRILLIC = vocabulary(
	'Лунный Быстрый Тихий Ночной Рыжий Снежный Ловкий Сонный',
	'Лис Ритм Кот Шаг Бит Енот Сокол Аккорд',
	['', ' ', '_'],
)
const SPANISH = vocabulary(
	'Ritmo Zorro Cometa Búho Paso Colibrí Trueno Ñandú',
	'Veloz Lunar Azul Mágico Feroz Dorado Eterno Neón',
	['', ' '],
)
const PORTUGUESE = vocabulary(
	'Tucano Trovão Passo Falcão Sabiá Dragão Pião Lobo',
	'Veloz Lunar Rápido Mágico Dourado Elétron Roxo Sônico',
	['', ' '],
)
const FRENCH = vocabulary(
	'Éclair Renard Hibou Zéphyr Héron Tempo Écho Lièvre',
	'Agile Doré Bleu Givré Masqué Rapide Rêveur Étoilé',
	['', ' '],
)
const GERMAN = vocabulary(
	'Blitz Mond Takt Nebel Früh Grün Süd Wirbel',
	'bär fuchs möwe füße käfer löwe igel eule',
	[''],
)
const THAI = vocabulary('แมว ดาว กระต่าย จังหวะ ปลา', 'สายฟ้า เต้น สีฟ้า ราตรี น้อย', [''])
const ARABIC = vocabulary('نجم صقر إيقاع قمر غزال', 'الليل الفجر البرق الريح الشرق', [' '])

const LOCAL: Record<string, Vocabulary> = {
	AE: ARABIC,
	AR: SPANISH,
	AT: GERMAN,
	BR: PORTUGUESE,
	CL: SPANISH,
	CN: CHINESE,
	CO: SPANISH,
	DE: GERMAN,
	EG: ARABIC,
	ES: SPANISH,
	FR: FRENCH,
	JP: JAPANESE,
	KR: KOREAN,
	MX: SPANISH,
	PE: SPANISH,
	PT: PORTUGUESE,
	RU: CYRILLIC,
	SA: ARABIC,
	TH: THAI,
}
const LOCAL_SHARE = 0.5

/** Hands out valid display names, each once. */
export class Names {
	private readonly uses = new Map<string, number>()

	constructor(private readonly random: Random) {}

	next(country: string): string {
		const { random } = this
		const { first, second, joints } = (random.chance(LOCAL_SHARE) && LOCAL[country]) || ENGLISH
		const words = random.pick(first) + random.pick(joints) + random.pick(second)
		const name = random.chance(0.2) ? words.toLowerCase() : words
		const key = foldText(name)
		const use = (this.uses.get(key) ?? 0) + 1
		this.uses.set(key, use)
		return use === 1 ? name : `${name}${use}`
	}
}
