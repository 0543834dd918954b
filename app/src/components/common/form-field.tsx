import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { describeProblem } from '@/api/errors'
import { IconButton } from './icon-button'
import { Input, type InputProps } from './input'
import { YStack } from './stacks'
import { Text } from './text'

interface FieldFrameProps {
	label: string
	hint?: string
	/** A key of `FIELD_PROBLEMS`, or text. It takes the hint's place. */
	problem?: string
	testID: string
}

/** The label above any kind of field, and its hint or problem below. */
export function FieldFrame({
	label,
	hint,
	problem,
	testID,
	children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
	return (
		<YStack gap='$xs'>
			<Text variant='label'>{label}</Text>
			{children}
			{problem ? (
				<Text testID={`${testID}-error`} role='alert' variant='quiet' color='$danger'>
					{describeProblem(problem)}
				</Text>
			) : (
				hint && <Text variant='quiet'>{hint}</Text>
			)}
		</YStack>
	)
}

interface FormFieldProps<Typed extends FieldValues, Valid> extends InputProps {
	control: Control<Typed, unknown, Valid>
	name: Path<Typed>
	hint?: string
}

export function FormField<Typed extends FieldValues, Valid>({
	control,
	name,
	hint,
	secureTextEntry = false,
	...input
}: FormFieldProps<Typed, Valid>): ReactElement {
	const { t } = useTranslation()
	const [revealed, setRevealed] = useState(false)
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name })
	return (
		<FieldFrame label={input.label} hint={hint} problem={error?.message} testID={input.testID}>
			<Input
				ref={ref}
				value={value ?? ''}
				onChangeText={onChange}
				onBlur={onBlur}
				invalid={error !== undefined}
				secureTextEntry={secureTextEntry && !revealed}
				trailing={
					secureTextEntry && (
						<IconButton
							testID={`${input.testID}-reveal`}
							icon={revealed ? 'eye-off-outline' : 'eye-outline'}
							tone='muted'
							label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
							onPress={() => setRevealed(!revealed)}
						/>
					)
				}
				{...input}
			/>
		</FieldFrame>
	)
}
