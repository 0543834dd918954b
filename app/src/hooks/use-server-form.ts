import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import {
	useForm,
	useFormState,
	type DefaultValues,
	type FieldValues,
	type Path,
	type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiError, describeError } from '@/api/errors'
import { useIsWriting, type Write } from '@/api/write'

interface ServerFormOptions<Typed extends FieldValues, Valid, Input, Answer> {
	schema: z.ZodType<Valid, Typed>
	defaultValues: DefaultValues<Typed>
	write: Write<Input, Answer>
	/** Turns the form's values into the write's input. */
	input: (values: Valid) => NoInfer<Input>
	onSent?: (answer: Answer, values: Valid) => void
	/** Returns true if it has dealt with the error, and then the form does not show it. */
	onError?: (error: Error, values: Valid) => boolean | void
}

export interface ServerForm<Typed extends FieldValues, Valid> extends UseFormReturn<
	Typed,
	unknown,
	Valid
> {
	submit: () => void
	sending: boolean
	/** Something is typed that the server does not have yet. */
	unsent: boolean
}

/** A refusal that names a field shows beside it. Any other shows as a toast, and the text stays. */
export function useServerForm<Typed extends FieldValues, Valid extends FieldValues, Input, Answer>({
	schema,
	defaultValues,
	write,
	input,
	onSent,
	onError,
}: ServerFormOptions<Typed, Valid, Input, Answer>): ServerForm<Typed, Valid> {
	const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues })
	const { isDirty } = useFormState({ control: form.control })
	const sending = useIsWriting(write)
	const [sent, setSent] = useState(false)

	function showBesideField(error: Error): boolean {
		const field = error instanceof ApiError ? error.field : undefined
		if (field === undefined || !(field in form.getValues())) return false
		form.setError(
			field as Path<Typed>,
			{ message: describeError(error) },
			{ shouldFocus: true },
		)
		return true
	}

	const submit = (): void => {
		if (sending) return
		void form.handleSubmit((values) => {
			setSent(false)
			write(input(values), {
				onDone(answer) {
					setSent(true)
					onSent?.(answer, values)
				},
				onError: (error) => onError?.(error, values) === true || showBesideField(error),
				// The player may correct the text before they retry.
				retry: submit,
			})
		})()
	}

	return { ...form, submit, sending, unsent: isDirty && !sending && !sent }
}
