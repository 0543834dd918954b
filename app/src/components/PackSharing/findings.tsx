import type { SharedPack } from '@rhythm/core/contract/pack-sharing'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Text, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { StatusChip } from './status-chip'

const MOST_NAMED = 50

interface FileListProps {
	heading: string
	files: { file: string; problem: string }[]
}

function FileList({ heading, files }: FileListProps): ReactElement | null {
	const { t } = useTranslation()
	const format = useFormat()
	if (files.length === 0) return null
	return (
		<YStack gap='$xs'>
			<Text variant='label' color='$warning'>
				{heading}
			</Text>
			{files.slice(0, MOST_NAMED).map(({ file, problem }, index) => (
				<YStack key={index}>
					<Text variant='label'>{file}</Text>
					<Text variant='quiet'>{problem}</Text>
				</YStack>
			))}
			{files.length > MOST_NAMED && (
				<Text variant='quiet'>
					{t('songs.findings.more', { number: format.number(files.length - MOST_NAMED) })}
				</Text>
			)}
		</YStack>
	)
}

/** Where a pack stands, and what reading its archive left out, changed or had to guess. */
export function Findings({ pack }: { pack: SharedPack }): ReactElement {
	const { t } = useTranslation()
	const { status, rejectionReason: reason, earlierRejection, skipped, guessedEncodings } = pack
	const clamped = pack.songs
		.flatMap((song) => song.charts)
		.filter((chart) => chart.clampedFrom !== null)
	return (
		<Card testID='pack-findings'>
			<YStack gap='$xs'>
				<StatusChip status={status} />
				{reason !== null && <Text>{t('songs.mine.reason', { reason })}</Text>}
				{earlierRejection !== null && (
					<Text>{t('songs.mine.earlierReason', { reason: earlierRejection })}</Text>
				)}
				<Text variant='quiet'>{t(`songs.statusHint.${status}`)}</Text>
			</YStack>
			{clamped.length > 0 && (
				<Text variant='label' color='$warning'>
					{t('songs.findings.clamped', { count: clamped.length })}
				</Text>
			)}
			<FileList
				heading={t('songs.findings.skipped', { count: skipped.length })}
				files={skipped.map(({ file, reason }) => ({
					file,
					problem: t(`songs.findings.skipReason.${reason}`),
				}))}
			/>
			<FileList
				heading={t('songs.findings.guessed')}
				files={guessedEncodings.map(({ file, encoding, title }) => ({
					file,
					problem: t('songs.findings.readAs', { encoding, title }),
				}))}
			/>
		</Card>
	)
}
