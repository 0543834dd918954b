import {
	createOfficialPack,
	getPack,
	getSong,
	listCharts,
	listPacks,
} from '@rhythm/core/contract/library'
import { getPackReview } from '@rhythm/core/contract/pack-sharing'
import { gradeOf } from '@rhythm/core/rules/scoring'
import iconv from 'iconv-lite'
import { expect, test } from 'vitest'
import { songOf } from '#test/library'
import { smFile, zipOf } from '#test/pack-files'
import { publishedPack } from '#test/packs'
import { useServer } from '#test/use-server'

const server = await useServer()
const [player, moderator] = [await server.player(), await server.moderator()]

const chart = (style, tags = '') =>
	`#NOTEDATA:;#STEPSTYPE:${style};#DIFFICULTY:Hard;#METER:9;${tags}#NOTES:\n1000\n,\n0100\n;`
const archive = await zipOf({
	'A/a.ssc': `#TITLE:夜空のダンス;#SUBTITLE:(朝);#ARTIST:灯台;#BPMS:0=60;
		#TITLETRANSLIT:Yozora no Dance;#SUBTITLETRANSLIT:(Asa);#ARTISTTRANSLIT:Toudai;
		${chart('dance-single', '#BPMS:0=180;')}${chart('kb7-single')}`,
	'B/b.sm': smFile({ title: 'Warp' }).replace('0=120', '0=120,40=100000000,41=120'),
	'C/c.sm': iconv.encode(smFile({ title: '千本桜', bpm: 154 }), 'shift_jis'),
})
const params = await publishedPack(player, moderator, { archive })

test('a pack keeps subtitles, and names the file whose encoding was guessed', async () => {
	expect((await player.call(getPack, { params })).songs).toMatchObject([
		{ subtitle: '(朝)', charts: [{ style: 'dance-single', name: 'Hard' }, {}] },
		{ subtitle: '' },
		{ title: '千本桜' },
	])
	expect((await moderator.call(getPackReview, { params })).guessedEncodings).toMatchObject([
		{ file: 'C/c.sm', encoding: 'CP932' },
	])
})

test.each(['yozora', 'ASA', 'toudai', '朝'])('a search for %s finds the song', async (search) => {
	const { rows } = await player.call(listPacks, { query: { search } })
	expect(rows).toMatchObject([{ foundSong: { title: '夜空のダンス' } }])
})

test.each([
	[{ bpm: '170-190' }, ['dance-single']],
	[{ bpm: '50-70' }, ['kb7-single']],
	[{ bpm: '300-1000000' }, []],
	[{ gameType: 'keyboard' }, ['kb7-single']],
	[{ gameType: 'pad', bpm: '50-70' }, []],
])('the finder goes by the chart: %j', async (query, styles) => {
	const { rows } = await player.call(listCharts, { query })
	expect(rows.map(({ style }) => style)).toEqual(styles)
})

test('a song gives your own best on each chart, whichever copy it was played on', async () => {
	const [{ charts }] = params.songs
	await (await server.game(player)).play(charts[0].id, 991_000)
	const [twin] = (await publishedPack(player, moderator, { archive })).songs
	expect((await player.call(getSong, { params: twin })).myBests).toEqual([
		{ chartId: twin.charts[0].id, score: 991_000, grade: gradeOf(991_000) },
	])
	expect((await moderator.call(getSong, { params: twin })).myBests).toEqual([])
})

test('a catalogue may give a hash, style, name and subtitle, in any case', async () => {
	const [plain] = songOf('').charts
	const charts = [
		{ ...plain, hash: 'ABCDEF0123456789', style: 'Dance-Double', name: 'Easy' },
		plain,
	]
	const body = { title: 'Listed', songs: [songOf('Song', { subtitle: 'Mix', charts })] }
	expect((await server.operator.call(createOfficialPack, { body })).songs).toMatchObject([
		{
			subtitle: 'Mix',
			charts: [
				{ hash: 'abcdef0123456789', style: 'dance-double', name: 'Easy' },
				{ hash: null, style: null, name: null },
			],
		},
	])
})
