export function element<Kind extends HTMLElement = HTMLElement>(id: string): Kind {
	return document.getElementById(id) as Kind
}

export function setText(id: string, text: string): void {
	element(id).textContent = text
}

export function showError(error: unknown): void {
	setText('notice', (error as Error).message)
}

export function show(screen: 'setup' | 'sign-in' | 'select' | 'song'): void {
	for (const each of document.querySelectorAll<HTMLElement>('main > form, main > section')) {
		each.hidden = each.id !== screen
	}
}

/** Shows a form and waits for one of its buttons, whose value it gives. */
export function ask(screen: 'setup' | 'select' | 'song', signal?: AbortSignal): Promise<string> {
	signal?.throwIfAborted()
	show(screen)
	const form = element<HTMLFormElement>(screen)
	form.inert = false
	return new Promise((resolve, reject) => {
		if (signal) signal.onabort = () => reject(signal.reason as Error)
		form.onsubmit = (event) => {
			event.preventDefault()
			form.inert = true
			setText('notice', '')
			resolve((event.submitter as HTMLButtonElement).value)
		}
	})
}
