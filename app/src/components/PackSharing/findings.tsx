import type { SharedPack } from '@rhythm/core/contract/pack-sharing'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Text, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { StatusChip } from './status-chip'

const MOST_NAMED = 50

/** Where a pack stands, and what reading its archive left out or changed. */
export function Findings({ pack }: { pack: SharedPack }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { status, rejectionReason: reason, skipped } = pack
	const clamped = pack.songs
		.flatMap((song) => song.charts)
		.filter((chart) => chart.clampedFrom !== null)
	return (
		<Card testID='pack-findings'>
			<YStack gap='$xs'>
				<StatusChip status={status} />
				{reason !== null && <Text>{t('songs.mine.reason', { reason })}</Text>}
				<Text variant='quiet'>{t(`songs.statusHint.${status}`)}</Text>
			</YStack>
			{clamped.length > 0 && (
				<Text variant='label' color='$warning'>
					{t('songs.findings.clamped', { count: clamped.length })}
				</Text>
			)}
			{skipped.length > 0 && (
				<YStack gap='$xs'>
					<Text variant='label' color='$warning'>
						{t('songs.findings.skipped', { count: skipped.length })}
					</Text>
					{skipped.slice(0, MOST_NAMED).map((song, index) => (
						<YStack key={index}>
							<Text variant='label'>{song.file}</Text>
							<Text variant='quiet'>
								{t(`songs.findings.skipReason.${song.reason}`)}
							</Text>
						</YStack>
					))}
					{skipped.length > MOST_NAMED && (
						<Text variant='quiet'>
							{t('songs.findings.more', {
								number: format.number(skipped.length - MOST_NAMED),
							})}
						</Text>
					)}
				</YStack>
			)}
		</Card>
	)
}
