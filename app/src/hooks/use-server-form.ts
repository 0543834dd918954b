import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import {
	useForm,
	useFormState,
	type DefaultValues,
	type FieldValues,
	type Path,
	type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiError, describeError, showError } from '@/api/errors'

interface ServerFormOptions<Typed extends FieldValues, Valid> {
	schema: z.ZodType<Valid, Typed>
	defaultValues: DefaultValues<Typed>
	send: (values: Valid) => Promise<unknown>
	onSent?: (values: Valid) => void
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
export function useServerForm<Typed extends FieldValues, Valid extends FieldValues>({
	schema,
	defaultValues,
	send,
	onSent,
}: ServerFormOptions<Typed, Valid>): ServerForm<Typed, Valid> {
	const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues })
	const { isDirty } = useFormState({ control: form.control })
	const mutation = useMutation({ mutationFn: send, meta: { quiet: true } })

	function showFailure(error: Error, retry: () => void): void {
		const field = error instanceof ApiError ? error.field : undefined
		if (field === undefined || !(field in form.getValues())) return showError(error, retry)
		form.setError(
			field as Path<Typed>,
			{ message: describeError(error) },
			{ shouldFocus: true },
		)
	}

	const submit = (): void => {
		if (mutation.isPending) return
		void form.handleSubmit((values) =>
			mutation.mutate(values, {
				onSuccess: () => onSent?.(values),
				onError: (error) => showFailure(error, submit),
			}),
		)()
	}

	const sending = mutation.isPending
	return { ...form, submit, sending, unsent: isDirty && !sending && !mutation.isSuccess }
}
