import { useEffect, useRef, useState } from 'react'
import { isTransient } from '@/api/errors'
import type { UploadOptions } from '@/api/upload'

export interface Upload {
	/** From 0 to 1. */
	progress: number
	/** The last try failed in a way that another might not. */
	retryable: boolean
	/** Starts over, and gives the options to send with. */
	begin: () => UploadOptions
	noteFailure: (error: Error) => void
	cancel: () => void
}

/** One upload at a time. Leaving the screen cancels it. */
export function useUpload(): Upload {
	const running = useRef<AbortController>(null)
	const [progress, setProgress] = useState(0)
	const [retryable, setRetryable] = useState(false)
	useEffect(() => () => running.current?.abort(), [])

	function cancel(): void {
		running.current?.abort()
	}

	function begin(): UploadOptions {
		cancel()
		running.current = new AbortController()
		setProgress(0)
		setRetryable(false)
		return { signal: running.current.signal, onProgress: setProgress }
	}

	function noteFailure(error: Error): void {
		setRetryable(isTransient(error))
	}

	return { progress, retryable, begin, noteFailure, cancel }
}
