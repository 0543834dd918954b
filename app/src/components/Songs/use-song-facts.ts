import type { Chart } from '@rhythm/core/contract/chart'
import type { Song } from '@rhythm/core/contract/library'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/locales/format'
import { chartName } from '@/utils/chart-name'

interface SongFacts {
	/** "2:05 · 90–180 BPM" */
	timing: (song: Pick<Song, 'lengthSec' | 'bpmMin' | 'bpmMax'>) => string
	/** "Single · Hard 12" */
	chartName: (chart: Chart) => string
	source: (pack: { official: boolean }) => string
}

export function spanOf(min: number, max: number): string {
	return min === max ? String(min) : `${min}–${max}`
}

export function joinFacts(...facts: (string | undefined)[]): string {
	return facts.filter(Boolean).join(' · ')
}

export function useSongFacts(): SongFacts {
	const { t } = useTranslation()
	const format = useFormat()
	return {
		timing: ({ lengthSec, bpmMin, bpmMax }) =>
			joinFacts(format.duration(lengthSec), t('songs.bpm', { bpm: spanOf(bpmMin, bpmMax) })),
		chartName: (chart) => chartName(t, chart),
		source: ({ official }) => t(official ? 'songs.source.official' : 'songs.source.player'),
	}
}
