import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

/** Testing Library drops an event on a disabled control without a word. */
function enabledControl(testID: string) {
	const control = screen.getByTestId(testID)
	expect(control).toBeEnabled()
	return control
}

/**
 * Finds and presses in one turn. `userEvent.press` holds the control while React renders, and
 * half a second of that on a busy machine makes it a long press.
 */
export function tap(testID: string) {
	return waitFor(() => void fireEvent.press(enabledControl(testID)))
}

export async function hold(testID: string) {
	await userEvent.longPress(await waitFor(() => enabledControl(testID)))
}

export async function fill(testID: string, text: string) {
	await userEvent.paste(await waitFor(() => enabledControl(testID)), text)
}

/** Waits for the text, as the element may first show an older one. */
export function expectText(testID: string, text: string | RegExp) {
	return waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text))
}
