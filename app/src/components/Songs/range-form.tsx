import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button, FormField, XStack, YStack } from '@/components/common'
import type { Range } from '@/stores/chart-filters'

const ENDS = ['min', 'max'] as const

interface RangeFormProps {
	range: Range
	full: Range
	onApply: (range: Range) => void
}

/** An end that is left empty is open. */
export function RangeForm({ range, full, onApply }: RangeFormProps): ReactElement {
	const { t } = useTranslation()
	const problem = t('songs.filters.outOfRange', { ...full })
	const field = (end: keyof Range): z.ZodType<number, string> =>
		z
			.string()
			.normalize('NFKC')
			.trim()
			.transform((typed) => (typed === '' ? full[end] : Number(typed)))
			.refine((n) => Number.isInteger(n) && n >= full.min && n <= full.max, problem)
	const shown = (end: keyof Range): string => (range[end] === full[end] ? '' : String(range[end]))
	const { control, handleSubmit } = useForm({
		defaultValues: { min: shown('min'), max: shown('max') },
		resolver: zodResolver(
			z
				.object({ min: field('min'), max: field('max') })
				.refine(({ min, max }) => min <= max, {
					path: ['max'],
					error: t('songs.filters.crossed'),
					when: ({ issues }) => issues.length === 0,
				}),
		),
	})
	const apply = (): void => void handleSubmit((valid) => onApply(valid))()

	return (
		<YStack gap='$lg' paddingHorizontal='$lg' paddingTop='$sm'>
			<XStack gap='$md' alignItems='flex-start'>
				{ENDS.map((end) => (
					<YStack key={end} flex={1} flexBasis={0}>
						<FormField
							control={control}
							name={end}
							testID={`range-${end}`}
							label={t(`songs.filters.${end}`)}
							placeholder={t('songs.filters.any')}
							inputMode='numeric'
							returnKeyType='done'
							onSubmitEditing={apply}
						/>
					</YStack>
				))}
			</XStack>
			<XStack gap='$md'>
				<Button
					grow
					testID='range-clear'
					label={t('songs.filters.clear')}
					onPress={() => onApply(full)}
				/>
				<Button
					grow
					testID='range-apply'
					variant='filled'
					label={t('songs.filters.apply')}
					onPress={apply}
				/>
			</XStack>
		</YStack>
	)
}
