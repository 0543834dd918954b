import type { Route } from '@rhythm/core/contract/route'
import { hashKey, useMutationState, type MutationFilters } from '@tanstack/react-query'
import { useScreens } from '@/stores/screens'
import { coverLastTap } from '@/stores/second-tap'
import { isTransient, showError, withdrawRetry } from './errors'
import { queryClient } from './query-client'
import { refresh } from './route-hooks'

interface WriteDefinition<Input, Answer> {
	/** Names the action above its error, so that the player knows what Retry would do. */
	label: (input: Input) => string
	send: (input: Input) => Promise<Answer>
	/** The reads that it changes. They are fetched again even if its answer is lost. */
	refreshes?: Route[] | ((input: Input) => Promise<unknown>)
	/** Updates the cache and tells the player, wherever they are by then. */
	onDone?: (answer: Answer, input: Input) => void
	/** How often it is sent again by itself when there is no answer. */
	retries?: number
	/** Writes that name the same queue are sent one after another, so that the last one wins. */
	queue?: string
}

/** The caller's part. It is skipped once the screen that started the write has closed. */
export interface WriteHandlers<Answer> {
	onDone?: (answer: Answer) => void
	/** Returns true if it has dealt with the error, and then no toast shows. */
	onError?: (error: Error) => boolean | void
	/** What the toast's Retry does, in place of sending the same input again. */
	retry?: () => void
}

export type Write<Input, Answer> = (input: Input, handlers?: WriteHandlers<Answer>) => void

function underWay(write: unknown): MutationFilters {
	return { status: 'pending', predicate: ({ meta }) => meta?.write === write }
}

function isRepeat<Input, Answer>(write: Write<Input, Answer>, input: Input): boolean {
	const latest = queryClient.getMutationCache().findAll(underWay(write)).at(-1)
	return latest !== undefined && hashKey([latest.state.variables]) === hashKey([input])
}

/**
 * The one way to change something on the server. It returns the function that starts the write,
 * which is no hook, because the row that asked is often gone before the answer comes.
 *
 * - A second tap lands on nothing, and a repeat of the write that is under way is ignored.
 * - A write is under way until the reads that it refreshes show its result.
 * - A failure shows a toast, with Retry if that could help and the player is still on the screen.
 */
export function defineWrite<Input = void, Answer = unknown>(
	definition: WriteDefinition<Input, Answer>,
): Write<Input, Answer> {
	const { label, send, refreshes = [], onDone, retries = 0, queue } = definition
	const refreshFor = (input: Input): Promise<unknown> =>
		Array.isArray(refreshes) ? refresh(...refreshes) : refreshes(input)

	function write(input: Input, handlers: WriteHandlers<Answer> = {}): void {
		coverLastTap()
		if (isRepeat(write, input)) return
		withdrawRetry()
		const screen = useScreens.getState().front
		const isOpen = (): boolean => useScreens.getState().open.some((key) => key === screen)

		function onSuccess(answer: Answer): Promise<unknown> {
			onDone?.(answer, input)
			if (isOpen()) handlers.onDone?.(answer)
			return refreshFor(input)
		}

		function onError(error: Error): void {
			void refreshFor(input)
			if (isOpen() && handlers.onError?.(error)) return
			const retry = handlers.retry ?? ((): void => write(input, handlers))
			const inFront = useScreens.getState().front === screen
			showError(error, { label: label(input), retry: inFront ? retry : undefined })
		}

		queryClient
			.getMutationCache()
			.build<Answer, Error, Input, unknown>(queryClient, {
				meta: { write },
				scope: queue === undefined ? undefined : { id: queue },
				mutationFn: (variables) => send(variables),
				retry: (failures, error) => failures < retries && isTransient(error),
				onSuccess,
				onError,
			})
			.execute(input)
			// `onError` has shown the failure.
			.catch(() => undefined)
	}
	return write
}

/** The inputs of this write that are under way, oldest first. */
export function usePendingInputs<Input, Answer>(write: Write<Input, Answer>): Input[] {
	return useMutationState({
		filters: underWay(write),
		select: ({ state }) => state.variables as Input,
	})
}

/** For a control's `busy`. In a list, `matches` picks out this row's write. */
export function useIsWriting<Input, Answer>(
	write: Write<Input, Answer>,
	matches: (input: Input) => boolean = always,
): boolean {
	return usePendingInputs(write).some(matches)
}

function always(): boolean {
	return true
}
